import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

// Resolves to a source that is read by range, so that a file of any size costs little memory, or to null.
const pickSource = async () => {
  const { assets, canceled } = await getDocumentAsync({ copyToCacheDirectory: true });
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
