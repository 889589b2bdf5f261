import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { strFromU8, unzipSync } from 'fflate';

import { phone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { tap } from '../../../../test/taps';
import { vault } from '../../../store';

const items = [{ template: 'code', title: 'Alarm', values: { code: '0042' } }];

// The library's own mock always picks this folder.
const pickedFolder = () => {
  const folder = new Directory('file:///mock/picked/directory');
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });

  return folder;
};

test('Home asks for a backup, a full disk leaves no half file, and the backup restores after a sign-out', async () => {
  const folder = pickedFolder();
  const { ids } = await renderApp({ items });
  const phrase = (await vault.getPhrase()).join(' ');
  await tap('Back up now');

  phone.diskFull = true;
  await tap('Save the file');
  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  expect(folder.list()).toEqual([]);

  phone.diskFull = false;
  await tap('Save the file');
  await screen.findByText('Backup made');
  await tap('Back');
  await screen.findByRole('button', { name: 'Settings' });
  expect(screen.queryByText('Back up your vault')).toBeNull();

  const [file] = folder.list();
  phone.picks.push({ bytes: await file.bytes(), name: file.name });
  await vault.signOut();
  await tap('Restore a backup');
  await tap('Choose a file');
  fireEvent.changeText(await screen.findByLabelText('Recovery phrase'), phrase);
  await tap('Restore');

  await screen.findByText('Your backup is restored');
  expect(vault.getRecord(ids[0]).data.fields[0].value).toBe('0042');
  await waitFor(() => expect(new Directory(Paths.cache, 'DocumentPicker').list()).toEqual([]));
  const inbox = new Directory(Paths.document, '../tmp/org.example.household-Inbox');
  expect(inbox.exists ? inbox.list() : []).toEqual([]);
});

test('the readable export is made only after an unlock', async () => {
  phone.biometrics = 'accepts';
  phone.shared.length = 0;
  await renderApp({ items });
  await tap('Settings');
  await tap(/^Readable export/);

  phone.biometrics = 'refuses';
  await tap('Send to an app');
  await screen.findByRole('button', { busy: false, name: 'Send to an app' });
  expect(phone.shared).toEqual([]);

  phone.biometrics = 'accepts';
  await tap('Send to an app');
  await screen.findByText('Export made');
  expect(phone.shared).toHaveLength(1);
  expect(strFromU8(unzipSync(phone.shared[0].bytes)['binder.html'])).toContain('0042');
});
