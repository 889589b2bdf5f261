import { parse } from 'yaml';

import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { read } from './helpers.js';

// Real exports under other licences, so they are read where they lie.
const FOLDER = resolve('../shared/samples/exports');
const present = existsSync(FOLDER);
if (!present) process.stderr.write(`Skipped: the checks on real exports, as there is no ${FOLDER}\n`);

const sample = (name) => readFileSync(join(FOLDER, name));
const sorted = (list) => list.map((each) => JSON.stringify(each)).sort();
const preview = (file) => spawnSync(process.execPath, ['scripts/importPreview.js', file], { encoding: 'utf8' });

(present ? describe : describe.skip)('real exports', () => {
  test.each(['1password8.csv', 'bitwarden.csv', 'bitwarden.json', 'chrome.csv', 'keepassx2.csv', 'lastpass.csv'])(
    '%s gives its 14 entries',
    async (name) => {
      const expected = parse(sample('main.yml').toString());
      const { items, skipped } = await read(sample(name));

      expect(skipped).toEqual([]);
      expect(
        sorted(items.map((item) => [item.title, item.Username, item['Password*'], item.Site, item.notes])),
      ).toEqual(sorted(expected.map((each) => [each.title, each.login, each.password, each.url, each.comments])));
    },
  );

  test('import:preview prints the items, with the PINs masked', () => {
    const { items, skipped } = JSON.parse(preview(join(FOLDER, 'bitwarden.json')).stdout);

    expect(skipped).toEqual([]);
    expect(items[0]).toMatchObject({ title: 'aib', type: 'credential' });
    expect(items[0].fields).toContainEqual({ label: 'pin', secret: true, value: '462916' });
  });

  test('an encrypted export is refused with the way to export it readable', () => {
    expect(preview(join(FOLDER, 'bitwarden_encrypted_export.json'))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('export again with the file format “.json”'),
      stdout: '',
    });
  });

  test('a text file that is no table is refused', () => expect(read(sample('main.yml'))).rejects.toThrow('no columns'));
});
