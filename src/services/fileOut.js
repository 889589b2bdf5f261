import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { append } from './modules/append';
import { rethrowDiskFull } from './modules/diskFull';
import { outgoingFile } from './outgoing';
import { afterSheets } from './sheets';

// Android's code, then iOS's.
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

// Half a file must never be mistaken for a backup.
const fill = async (file, write) => {
  try {
    return await write(async (bytes) => append(file, bytes));
  } catch (error) {
    if (file.exists) file.delete();
    return rethrowDiskFull(error);
  }
};

// `write(sink)` passes the file to `sink` piece by piece. Resolves to its result, or to nothing if no folder was chosen.
const saveFile = async ({ mime, name }, write) => {
  await afterSheets();
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (!CANCELLED.includes(error.code)) throw error;
  });

  return folder && fill(folder.createFile(name, mime), write);
};

const shareFile = async ({ mime, name }, write) => {
  const file = outgoingFile(name);
  file.create();
  const result = await fill(file, write);
  await afterSheets();
  await shareAsync(file.uri, { mimeType: mime });

  return result;
};

export { saveFile, shareFile };
