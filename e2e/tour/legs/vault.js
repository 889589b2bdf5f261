import { ITEMS, NAMES } from '../household.js';

const vault = async ({ open, seed }) => {
  const { box, page, search, seesHeading, tap, visit } = await open(await seed({ ...NAMES, items: ITEMS }));

  await visit('home', 'Pinned');
  await search('wa');
  await visit('home-search', /match/);
  await search('zebra');
  await visit('home-nothing-found', 'Nothing found');
  await search('');
  await tap(/^Emergency Shutoffs/);
  await visit('emergency', 'Basement');
  await tap('Back', /^Show all/);
  await visit('dates', 'Passport');
  await tap('Back', /^Home & Utilities/);
  await visit('category', 'Alarm');
  await tap('Move several');
  await page.getByRole('checkbox', { name: 'Alarm' }).click();
  await visit('category-move', 'Alarm');
  await tap('Back', 'Add item');
  await visit('pickTemplate', 'Wi-Fi');
  await tap('Wi-Fi', 'Save');
  await visit('editItem-new', /^Give it a title/);
  await tap('Generate Password');
  await visit('dialog-generator', 'Use this');
  await tap('Close', 'Add a field');
  await visit('dialog-new-field', 'Field name');
  await tap('Close', 'Back', /^Home Wi-Fi/, 'Show Password');

  await visit('item', 'otter');
  await tap('Password in large type');
  await visit('dialog-large-type', 'Password');
  await tap('Close', 'Show join code');
  await visit('dialog-join-code', 'Home Wi-Fi');
  await tap('Close', 'Edit');
  await box('Notes').fill('The router moved to the attic.');
  await visit('editItem', 'Network name');
  await tap('Save', 'More');
  await visit('dialog-menu', 'History');
  await tap('History');
  await visit('history', 'Oldest version');
  await tap(/^Oldest version/);
  await visit('dialog-version', 'Restore this version');
  await tap('Close', 'Back', 'More', 'Delete');
  await visit('dialog-delete', 'Cancel');
  await tap('Delete');
  await seesHeading('Home & Utilities');
  await tap('Back', 'Settings', /^Trash/);
  await visit('trash', 'Home Wi-Fi');
  await tap('Back', /^Categories/);
  await visit('categories', 'Mortgage');
  await tap('Add a category');
  await visit('dialog-prompt', 'Category name');
};

export { vault };
