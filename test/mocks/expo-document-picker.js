// `phone.picks` queues what the user picks: `{ bytes, name, mimeType }`. With none left, the user cancels.
jest.mock('expo-document-picker', () => {
  const { Directory, File, Paths } = require('expo-file-system');
  const { Platform } = require('react-native');

  const { phone, present } = require('../phone');

  phone.picks ??= [];

  // The library copies each file into the cache under a random name. iOS has already put one in the app's tmp folder.
  const copy = ({ bytes, mimeType, name }) => {
    if (Platform.OS === 'ios') {
      const first = new File(Paths.document, '../tmp/org.example.household-Inbox', name);
      first.create({ intermediates: true, overwrite: true });
    }
    new Directory(Paths.cache, 'DocumentPicker').create({ idempotent: true, intermediates: true });
    const file = new File(Paths.cache, 'DocumentPicker', require('node:crypto').randomUUID());
    file.create();
    file.open().writeBytes(bytes);

    return { lastModified: 0, mimeType, name, size: bytes.length, uri: file.uri };
  };

  return {
    getDocumentAsync: async ({ multiple } = {}) => {
      present();
      const assets = phone.picks.splice(0, multiple ? Infinity : 1).map(copy);

      return assets.length ? { assets, canceled: false } : { assets: null, canceled: true };
    },
  };
});
