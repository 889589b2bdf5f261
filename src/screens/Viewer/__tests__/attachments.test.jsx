import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { synced } from '../../../../test/household';
import { pdfOf } from '../../../../test/pdfs';
import { phone } from '../../../../test/phone';
import { heicHeaded, join, PLACE, taggedJpeg } from '../../../../test/pictures';
import { renderApp } from '../../../../test/renderApp';
import { addAttachment } from '../../../../test/seed';
import { tap } from '../../../../test/taps';
import { openVault, store, vault } from '../../../store';
import { lockChanged } from '../../../store/lock';

const VALVE = { pinned: true, title: 'Water valve' };
const POLICY = { bytes: new Uint8Array(pdfOf([{ text: 'Policy' }])), mime: 'application/pdf', name: 'Póliza #2 50%' };

const attachments = () => vault.getRecords().filter(({ kind }) => kind === 'attachment');

const filesIn = (folder) =>
  folder.exists ? folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry])) : [];
const sealedFiles = () => filesIn(new Directory(Paths.document, 'attachments'));

const pick = async (source, ...picks) => {
  phone.picks = picks.map((each) => ({ ...each, bytes: new Uint8Array(each.bytes) }));
  await tap('Attach a photo or PDF');
  await tap(new RegExp(source));
};

// Calls one of the functions that the page in the web view is given, and resolves to its answer.
const askFromPage = async (actionId, ...args) => {
  const uid = vault.newId();
  const data = JSON.stringify({ data: { actionId, args, uid }, type: '$$native_action' });
  const view = await screen.findByTestId('web-view');
  await view.props.onMessage({ nativeEvent: { data } });

  return phone.injected.find((script) => script.includes(uid));
};

test('A1, A2: files, HEIC and the camera attach in the form, refusals leave it unharmed, and no copy stays', async () => {
  await renderApp({ items: [VALVE] });
  await tap(/^Water valve/);
  await tap('Edit');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Main valve');

  phone.cameraRefused = true;
  await pick('Take a photo');
  await screen.findByText(/may not use the camera/);
  phone.cameraRefused = false;
  await pick('Take a photo', { bytes: taggedJpeg() });
  await screen.findByRole('button', { name: /^Open Photo \d{4}.*Added when you save/ });

  await pick('Choose a file', POLICY, { bytes: '', name: 'empty.pdf' }, { bytes: heicHeaded(), name: 'card.jpg' });
  await screen.findByText('Not attached: empty.pdf');
  await pick('Photo library', { bytes: taggedJpeg({ tail: Buffer.alloc(11e6) }), name: 'IMG_1.JPG' });
  await screen.findByRole('button', { name: /^Open IMG_1.jpg/ });

  phone.diskFull = true;
  await pick('Choose a file', POLICY);
  await screen.findByText(/out of space/);
  phone.diskFull = false;
  await waitFor(() => expect(filesIn(Paths.cache)).toEqual([]));
  expect([attachments(), phone.pictures]).toEqual([[], 0]);

  await tap('Save');
  await screen.findByRole('heading', { name: 'Main valve' });
  const saved = attachments().sort((a, b) => a.data.name.localeCompare(b.data.name));
  expect(saved.map(({ data }) => [data.name.replace(/Photo.*/, 'Photo'), data.mime, 'thumbnail' in data])).toEqual([
    ['card.jpg', 'image/jpeg', true],
    ['IMG_1.jpg', 'image/jpeg', true],
    ['Photo', 'image/jpeg', true],
    ['Póliza #2 50%', 'application/pdf', false],
  ]);
  for (const { id } of saved.slice(0, 3)) {
    const bytes = join(await vault.readFile(id));
    expect([bytes.toString('hex', 0, 3), bytes.includes(PLACE)]).toEqual(['ffd8ff', false]);
  }
  expect(sealedFiles().filter((file) => /%PDF|JFIF/.test(join(file.bytesSync()).toString('latin1')))).toEqual([]);
});

test('discarding a form frees the files that were picked for it', async () => {
  await renderApp({ items: [VALVE] });
  await tap(/^Water valve/);
  await tap('Edit');
  await screen.findByLabelText('Title');
  await pick('Choose a file', POLICY);
  await tap(/^Open Póliza/);
  expect(await askFromPage('fileUrl')).toContain(join(POLICY.bytes).toString('base64'));

  await tap('Back');
  await tap('Back');
  await tap('Discard');
  await waitFor(() => expect(sealedFiles()).toEqual([]));
});

test('the viewer asks for a password, shares, and leaves nothing behind when it is locked or closed', async () => {
  await renderApp({ items: [VALVE], prepare: ({ ids }) => addAttachment(vault, ids[0], POLICY) });
  const setLocked = (locked) => store.dispatch(lockChanged({ locked, screenLock: locked }));
  const share = async () => {
    phone.shared.length = 0;
    await tap('Share');
    await waitFor(() => expect(phone.shared).toHaveLength(1));
    expect(filesIn(Paths.cache)).toHaveLength(1);
  };
  await tap(/^Water valve/);
  await tap(/^Open Póliza/);

  // Nothing in the viewer needs room on the disk.
  phone.diskFull = true;
  expect(await askFromPage('fileUrl')).toContain(
    `data:application/pdf;base64,${join(POLICY.bytes).toString('base64')}`,
  );
  phone.diskFull = false;

  await askFromPage('onStatus', { failure: 'password' });
  fireEvent.changeText(await screen.findByLabelText('PDF password'), 'sesame');
  await tap('Open');
  expect((await screen.findByTestId('web-view')).props.injectedJavaScriptObject.initialProps.props).toEqual({
    name: POLICY.name,
    password: 'sesame',
    zoom: 1,
  });

  await share();
  expect(phone.shared[0]).toMatchObject({ bytes: POLICY.bytes, mimeType: 'application/pdf' });
  expect(decodeURIComponent(filesIn(Paths.cache)[0].uri)).toMatch(/\/Póliza #2 50%\.pdf$/);

  setLocked(true);
  await waitFor(() => expect(filesIn(Paths.cache)).toEqual([]));
  expect(screen.queryByTestId('web-view', { includeHiddenElements: true })).toBeNull();

  setLocked(false);
  await share();
  await tap('Back');
  await waitFor(() => expect(filesIn(Paths.cache)).toEqual([]));
});

test('past the plan’s limit the Paywall opens, and the files that fit are kept', async () => {
  const fill = async ({ ids }) => {
    for (let count = 0; count < 9; count += 1) await addAttachment(vault, ids[0], POLICY);
  };
  await renderApp({ items: [VALVE], prepare: fill });
  await tap(/^Water valve/);
  await pick('Choose a file', { ...POLICY, name: 'Tenth' }, { ...POLICY, name: 'Eleventh' });
  await screen.findAllByRole('heading', { name: /Premium/ });
  await tap('Back');

  await screen.findByText('Not attached: Eleventh');
  await screen.findByRole('button', { name: 'Open Tenth, On this device' });
  await waitFor(() => expect(filesIn(Paths.cache)).toEqual([]));
  expect(sealedFiles()).toHaveLength(10);
});

test('A3: a teen sees that a file is on its way, it opens by itself on arriving, and it cannot be changed', async () => {
  const { admin, ids } = await renderApp({ items: [VALVE], role: 'teen' });
  admin.intercept = (url, options, send) => (url.includes('/attachments/') ? Promise.reject() : send(url, options));
  await addAttachment(admin, ids[0], POLICY);
  await tap(/^Water valve/);
  await screen.findByRole('button', { name: /Waiting for the device that added it$/ });
  expect(screen.queryByRole('button', { name: /^(Attach|Options for)/ })).toBeNull();

  await tap(/^Open Póliza/);
  await screen.findByText('This file is on its way');
  admin.intercept = undefined;
  await synced(admin);
  expect(await askFromPage('fileUrl')).toContain(join(POLICY.bytes).toString('base64'));
});

test('a launch wipes what a crash left behind', async () => {
  const folders = ['viewer', 'outgoing', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];
  if (Platform.OS === 'ios') folders.push('../tmp/org.example.household-Inbox');
  const left = folders.map((folder) => new File(Paths.cache, folder, 'will.pdf'));
  left.forEach((file) => file.create({ intermediates: true }));

  await store.dispatch(openVault());
  expect(left.filter(({ exists }) => exists).map(({ uri }) => uri)).toEqual([]);
});
