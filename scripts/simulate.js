import { parseArgs } from 'node:util';

import { runSeed } from '../simulator/runSeed.js';

const { values } = parseArgs({
  options: {
    count: { default: '10', type: 'string' },
    from: { default: '1', type: 'string' },
    live: { type: 'boolean' },
  },
});
const [from, count] = [Number(values.from), Number(values.count)];

if (![from, count].every((value) => Number.isInteger(value) && value >= 0)) {
  console.error('Usage: npm run simulate -- --from N --count M [--live]');
  process.exit(2);
}

const totals = { actions: new Map(), faults: new Map() };

for (let seed = from; seed < from + count; seed += 1) {
  const result = await runSeed(seed, { databaseUrl: process.env.TEST_DATABASE_URL, live: values.live });

  for (const [kind, total] of Object.entries(totals))
    result[kind].forEach((times, name) => total.set(name, (total.get(name) ?? 0) + times));
  if (result.error) {
    console.log(`${result.log.join('\n')}\n\nSeed ${seed} failed: ${result.error.stack}\n`);
    process.exitCode = 1;
  }
}

const [steps, faults] = Object.entries(totals).map(([kind, total]) => {
  console.log(`${kind}:`);
  [...total].sort().forEach(([name, times]) => console.log(`  ${name}: ${times}`));

  return [...total.values()].reduce((sum, times) => sum + times, 0);
});

console.log(`${count} seeds, ${steps} steps, ${faults} faults`);
