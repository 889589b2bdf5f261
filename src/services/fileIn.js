import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import { afterSheets } from './sheets';
import { wipeInbox } from './temporary';

// Resolves to a source that is read by range, so that a file of any size costs little memory, or to null.
const pickSource = async () => {
  await afterSheets();
  const { assets, canceled } = await getDocumentAsync({ copyToCacheDirectory: true }).finally(wipeInbox);
  if (canceled) return null;

  const [{ name, uri }] = assets;
  const copy = new File(uri);

  return {
    close: () => copy.exists && copy.delete(),
    name,
    read: async (offset, length) => {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    size: copy.size,
  };
};

export { pickSource };
