import { ITEMS } from '../household.js';

const SHEET = 'Name,Password,Shelf,Phone\nCabin Wi-Fi,0042,Top,\nShed,"open"ed,,\nPlumber,,,555-0102\n';

const transfer = async ({ open, seed }) => {
  const { page, tap, visit } = await open(await seed({ items: ITEMS }));

  await tap(/^Hand over/);
  for (const name of [/^Water shutoff/, /^Home Wi-Fi/]) await page.getByRole('checkbox', { name }).click();
  await visit('handOver', 'Preview 2 selected');
  await tap('Preview 2 selected');
  await visit('handOver-preview', 'Basement');
  await page.reload();

  await tap('Settings', /^Back up/);
  await visit('backup', 'Back up');
  await tap('Back', /^Restore a backup/);
  await visit('restore', 'Choose a file');
  await tap('Back', /^Readable export/);
  await visit('export', 'This file is not encrypted');
  await tap('Back', /^Import/);
  await visit('import', 'Choose a file');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Choose a file')]);
  await chooser.setFiles({ buffer: Buffer.from(SHEET), mimeType: 'text/csv', name: 'codes.csv' });
  await visit('import-preview', 'Correct the columns');
  await tap('Correct the columns');
  await visit('import-columns', 'Shelf');
};

export { transfer };
