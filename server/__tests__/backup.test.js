import { cpSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { DAY_MS } from '../../protocol/limits.js';
import { TEST_DATABASE_URL, TEST_S3_URL, testWith } from '../testing/databases.js';
import { createFamily } from '../testing/family.js';
import { createPerson, times } from '../testing/people.js';
import { createScratchSchema } from '../testing/scratchDatabase.js';
import { inLab } from '../testing/serverProcess.js';

const backUpAndRestore = (source, target) =>
  inLab(async (lab) => {
    const [from, to] = [
      { DATA_DIR: 'from', ...source },
      { DATA_DIR: 'to', ...target },
    ];
    const { admin, attach, create } = await createFamily(await lab.serve(from));
    const item = create();
    const file = attach(item);
    await admin.force(item, file.write, ...times(249, () => create()));
    await admin.must(`PUT ${file.path}`, file.bytes);
    expect((await lab.command(from, 'grant-premium', admin.email.toUpperCase(), '30')).code).toBe(0);

    let backup;
    lab.command(from, 'backup', 'copy').then((answer) => (backup = answer));
    for (let round = 0; round < 20000 && !backup; round += 1) await admin.write(create(), create());
    expect(backup).toMatchObject({ code: 0, stdout: expect.stringContaining('Files: 1.') });
    await admin.write(create());
    const newest = await admin.pullAll();

    expect(await lab.command(to, 'restore', 'copy')).toMatchObject({ code: 0, stderr: '' });
    expect((await lab.command(to, 'restore', 'copy')).stderr).toContain('already holds data');
    admin.server = await lab.serve(to);
    const { cursor, premiumUntil, records, totals } = await admin.pullAll();

    expect(records).toEqual(newest.records.filter(({ seq }) => seq <= cursor));
    expect(totals).toEqual({ attachments: 1, items: records.length - 1 });
    expect(totals.items % 2).toBe(0);
    expect(Math.round((premiumUntil - newest.now) / DAY_MS)).toBe(30);
    expect((await admin.must(`GET ${file.path}`)).bytes).toEqual(file.bytes);
    expect((await admin.pull({ seen: newest.mark })).reason).toBe('reset');
  });

test('a backup taken under writes restores one whole moment', () => backUpAndRestore());

testWith(TEST_DATABASE_URL)('so does a backup of PostgreSQL and S3', async () => {
  const schemas = await Promise.all(times(2, () => createScratchSchema(TEST_DATABASE_URL)));
  const [from, to] = schemas.map(({ url }, index) => ({
    DATABASE_URL: url,
    S3_URL: TEST_S3_URL + '-restored'.repeat(index),
  }));

  await backUpAndRestore(from, to).finally(() => Promise.all(schemas.map(({ drop }) => drop())));
});

// The fixture never changes. Each later schema must open it, and adds one of its own.
test('the data folder of version 1 opens, with its sessions, roster, rows and files', () =>
  inLab(async (lab) => {
    cpSync(fileURLToPath(new URL('fixtures/version-1', import.meta.url)), lab.path('data'), { recursive: true });
    const { blob, household, page, token } = JSON.parse(readFileSync(lab.path('data/expected.json')));
    const admin = { ...createPerson(await lab.serve()), household, token };

    expect(await admin.pull({ seen: page.mark })).toMatchObject(page);
    expect((await admin.must(`GET ${blob.path}`)).bytes.toString('base64')).toBe(blob.base64);

    const { at, seq, writeId, ...envelope } = page.records[0];
    expect(await admin.write({ base: writeId, envelope: { ...envelope, writeId: household } })).toEqual({
      seq: page.cursor + 1,
    });
  }));
