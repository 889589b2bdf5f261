import { Directory, File, Paths } from 'expo-file-system';

const OUTGOING = 'outgoing';
// expo-document-picker and expo-print put their copies here.
const FOLDERS = [OUTGOING, 'DocumentPicker', 'Print'];

const remove = (name) => {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
};

// Android's share sheet returns before the other app has read the file, so it stays until the next share or start.
const outgoingFile = (name) => {
  remove(OUTGOING);
  const folder = new Directory(Paths.cache, OUTGOING);
  folder.create();

  // The library would leave square brackets as they are, and Android refuses such an address.
  return new File(`${folder.uri}/${encodeURIComponent(name)}`);
};

const wipeOutgoing = () => FOLDERS.forEach(remove);

export { outgoingFile, wipeOutgoing };
