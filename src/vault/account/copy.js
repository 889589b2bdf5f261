import { initialise } from './device.js';
import { carry, installation } from './install.js';
import { identityOf, unlockWith } from './signIn.js';
import { canSee } from '../../../protocol/roster.js';
import { BATCH, mapInBatches } from '../async.js';
import { headOf } from '../context.js';
import { namedFiles } from '../files/sealedFiles.js';
import { personalKeyOf } from '../identity/identity.js';
import { nominate, succeed } from '../identity/succeed.js';
import { withSteps } from '../outbox/apply.js';
import { restoreSteps, withRestores } from '../outbox/rescue.js';
import { descends } from '../records/ancestry.js';
import { isWellFormed, openContent, openRow } from '../records/envelope.js';
import { currentRow, withRow } from '../records/rows.js';
import { adopt } from '../roster/adopt.js';
import { headAt, readEntries, sharedLength, verifyEntries } from '../roster/chain.js';
import { intendedHead } from '../roster/intents.js';
import { commit } from '../storage/commit.js';
import { unlockRows } from '../sync/pull.js';

// The key that seals a backup: this device's, or that of a phrase.
const backupKey = async (vault, phrase) =>
  personalKeyOf(vault.ports, phrase ? await identityOf(phrase) : vault.identity);

// A page at a time, so that the screen can draw in between.
const readEnvelopes = async ({ ports }) => {
  const envelopes = [];

  for (let after = 0; after !== undefined; ) {
    const page = await ports.database.all(
      'SELECT rowid AS position, envelope FROM envelopes WHERE rowid > ? ORDER BY rowid LIMIT ?',
      [after, BATCH],
    );
    envelopes.push(...page.map(({ envelope }) => ({ ...JSON.parse(envelope), at: undefined, seq: 0 })));
    after = page[BATCH - 1]?.position;
  }

  return envelopes;
};

// Everything but the files' bytes, as of one moment, and no cursor.
const exportCopy = (vault) =>
  vault.exclusive(async () => {
    const { account, intents, keys, staged } = vault.meta;
    const envelopes = await readEnvelopes(vault);
    const named = [...namedFiles(vault)].filter((name) => !staged.includes(name));

    return {
      entries: await readEntries(vault),
      envelopes,
      files: named.filter((name) => vault.files.has(name)),
      intents,
      keys,
      missingFiles: named.filter((name) => !vault.files.has(name)).length,
      name: account.name,
      steps: [...vault.queues.values()].flat(),
    };
  });

// The backup's records, each in its newest readable copy and with its history.
const openCopies = async (vault, { envelopes, keys }, head) => {
  const reader = { importedKeys: new Map(), meta: { keys, roster: { head } }, ports: vault.ports };
  const rows = new Map();

  await mapInBatches(envelopes.filter(isWellFormed), async (envelope) => {
    const row = await openRow(reader, envelope);
    const history = row.hasHistory ? (await openContent(reader, envelope)).history : [];
    if (!row.locked) rows.set(row.id, withRow(rows.get(row.id), { ...row, history }));
  });

  return [...rows.values()].map(currentRow);
};

// The backup's restore steps, and then those of its unsent steps that are not waiting here already.
const mergedQueues = (vault, restores, unsent) => {
  const waiting = new Set([...vault.queues.values()].flat().map(({ key }) => key));

  return withSteps(
    vault,
    withRestores(vault.queues, restores),
    unsent.filter(({ key }) => !waiting.has(key)),
  );
};

// Restore steps yield to anything newer, and a step that has already been sent is recognised by its counter.
const mergeOwn = async (vault, copy, copies) => {
  const shared = sharedLength(vault.meta.roster.hashes, copy.entries);
  if (shared === vault.meta.roster.hashes.length && shared < copy.entries.length) {
    const entries = copy.entries.slice(shared);
    await adopt(vault, entries, await verifyEntries(headAt(copy.entries, shared), entries));
  }

  const [head, { member }] = [headOf(vault), vault.identity];
  const isVisible = (category) => canSee(head, member, category);
  const keyIds = Object.keys(head.categories)
    .filter(isVisible)
    .flatMap((id) => head.categories[id].keys);
  const isHeld = (row, other) => row && !row.locked && descends(row, other);
  const lacking = copies.filter((row) => isVisible(row.category) && !isHeld(currentRow(vault.held.get(row.id)), row));
  const steps = copy.steps.filter((step) => step.type !== 'restore' || step.carried || isVisible(step.copy.category));

  await commit(vault, {
    meta: {
      intents: [...new Set([...vault.meta.intents, ...copy.intents])].filter((id) => !head.categories[id]),
      keys: {
        ...Object.fromEntries(Object.entries(copy.keys).filter(([id]) => keyIds.includes(id))),
        ...vault.meta.keys,
      },
    },
    queues: mergedQueues(vault, restoreSteps(vault, lacking), steps),
    refold: true,
  });
  await unlockRows(vault);
};

// Another household's records come in as carried ones, with its unsent changes after them.
const mergeOther = (vault, copy, copies, backupHead) => {
  const from = intendedHead({ intents: copy.intents, roster: { head: backupHead } });
  const restores = copy.steps.filter(({ type }) => type === 'restore').map((step) => step.copy);
  const { intents, placeOf, steps } = carry(
    vault,
    [...copies, ...restores],
    from,
    headOf(vault),
    vault.identity.member,
  );
  const unsent = copy.steps
    .filter(({ kind, type }) => type !== 'restore' && kind !== 'name')
    .map((step) => ({
      ...step,
      exempt: true,
      ...(from.categories[step.category] && { category: placeOf(step.category) }),
    }));

  return commit(vault, {
    meta: { intents: [...new Set([...vault.meta.intents, ...intents])] },
    queues: mergedQueues(vault, steps, unsent),
    refold: true,
  });
};

// Restores what `exportCopy` gave. A device with no identity takes the phrase's, and runs with sync off.
const importCopy = async (vault, copy, phrase) => {
  const heads = await verifyEntries(undefined, copy.entries);
  const identity = phrase ? await identityOf(phrase) : vault.identity;
  const copies = await openCopies(vault, copy, heads.at(-1));
  if (vault.locked) await unlockWith(vault, identity);

  await vault.exclusive(async () => {
    if (!vault.identity) await initialise(vault, identity, { name: copy.name, phraseConfirmed: true });

    if (!headOf(vault)) {
      const change = await installation(vault, {
        entries: copy.entries,
        heads,
        keys: copy.keys,
        sync: { enabled: false },
      });
      const account = { name: copy.name, phraseConfirmed: true };

      if (vault.identity.member === identity.member) await commit(vault, change);
      else await nominate(vault, identity).then(() => succeed(vault, { ...change, meta: { ...change.meta, account } }));
    }

    await (headOf(vault).genesis === heads[0].hash
      ? mergeOwn(vault, copy, copies)
      : mergeOther(vault, copy, copies, heads.at(-1)));
  });
};

export { backupKey, exportCopy, importCopy };
