import { getDocumentAsync } from 'expo-document-picker';

const pickSource = async () => {
  const { assets, canceled } = await getDocumentAsync({ base64: false });
  if (canceled) return null;

  const [{ file, name, size, uri }] = assets;

  return {
    close: () => URL.revokeObjectURL(uri),
    name,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    size,
  };
};

export { pickSource };
