import { pdfOf } from '../../../test/pdfs.js';
import { plainJpeg } from '../../../test/pictures.js';
import { addAttachment, expect } from '../../support/index.js';
import { VALVE } from '../household.js';

const FILES = [
  { bytes: plainJpeg(640, 480), mime: 'image/jpeg', name: 'Lever.jpg' },
  { bytes: pdfOf([{ text: 'Policy' }]), mime: 'application/pdf', name: 'Homeowners_policy_renewal_schedule_final.pdf' },
];

const files = async ({ open, seed }) => {
  const admin = await seed({ items: [VALVE] });
  for (const file of FILES) await addAttachment(admin.vault, admin.ids[0], file);
  await expect.poll(() => admin.vault.getState().transfers).toEqual({});

  const { page, tap, visit } = await open(admin);
  await tap(/^Water shutoff/);
  await visit('item-files', 'Lever.jpg');
  await tap(/^Open Lever/);
  await expect(page.getByRole('img', { name: 'Lever.jpg' }).last()).toBeVisible();
  await visit('viewer-picture', 'Lever.jpg');
  await tap('Back', /^Open Homeowners/);
  await expect(page.getByRole('group', { name: /^Page 1 of/ }).locator('canvas')).toBeVisible();
  await visit('viewer-pdf', 'Homeowners');
  await tap('Back', 'Edit');
  await visit('editItem-files', 'Lever.jpg');
  await tap('Attach a photo or PDF');
  await visit('dialog-attach', 'Choose a file');
};

export { files };
