import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { append } from './modules/append';
import { wipeOutgoing } from './outgoing';
import { toBase64 } from '../../protocol/bytes';

const VIEWER = 'viewer';
// The other two are where expo-image-picker and expo-image-manipulator put their copies.
const FOLDERS = [VIEWER, 'ImagePicker', 'ImageManipulator'];

// Before expo-document-picker makes its copy, iOS makes one in the app's tmp/<bundle id>-Inbox, which stays iOS's own.
const wipeInbox = () => {
  if (Platform.OS !== 'ios') return;
  const tmp = new Directory(Paths.document.parentDirectory, 'tmp');

  (tmp.exists ? tmp.list() : [])
    .filter(({ name }) => name.endsWith('-Inbox'))
    .flatMap((inbox) => inbox.list())
    .forEach((copy) => copy.delete());
};

// Removes everything readable that viewing, picking or sharing has left on the disk.
const wipeTemporary = () => {
  FOLDERS.map((name) => new Directory(Paths.cache, name))
    .filter(({ exists }) => exists)
    .forEach((folder) => folder.delete());
  wipeInbox();
  wipeOutgoing();
};

// An address that a web view can load. iOS's may not fetch a file, so the address holds the bytes. They pass through
// the disk because base64 is native there: in JavaScript, 10 MB takes over a second. A full disk only makes it slow.
const temporaryUrl = (bytes, mime) => {
  const file = new File(Paths.cache, VIEWER, 'document');

  try {
    file.create({ intermediates: true, overwrite: true });
    append(file, bytes);

    return `data:${mime};base64,${file.base64Sync()}`;
  } catch {
    return `data:${mime};base64,${toBase64(bytes)}`;
  } finally {
    if (file.exists) file.delete();
  }
};

export { temporaryUrl, wipeInbox, wipeTemporary };
