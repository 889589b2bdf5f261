import { File, FileMode } from 'expo-file-system';

import { rethrowDiskFull } from './modules/diskFull';
import { pickAssets } from './modules/pickAssets';
import { afterSheets } from './sheets';

const sourceOf = ({ name, photo, uri }) => {
  const copy = new File(uri);

  const read = async (length) => {
    if (length === copy.size) return copy.bytes();

    const handle = copy.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  };

  return { close: () => copy.exists && copy.delete(), name, photo, read, size: copy.size, uri };
};

// `from` is 'camera', 'library' or 'files'. Nothing is read until a source is asked for its first `length` bytes.
const pickFiles = async (from) => {
  await afterSheets();

  return (await pickAssets(from).catch(rethrowDiskFull)).map(sourceOf);
};

export { pickFiles };
