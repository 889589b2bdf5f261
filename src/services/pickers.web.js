import { pickAssets } from './modules/pickAssets';

const sourceOf = ({ file, name, photo, uri }) => ({
  close: () => URL.revokeObjectURL(uri),
  name,
  photo,
  read: async (length) => new Uint8Array(await file.slice(0, length).arrayBuffer()),
  size: file.size,
  uri,
});

const pickFiles = async (from) => (await pickAssets(from)).map(sourceOf);

export { pickFiles };
