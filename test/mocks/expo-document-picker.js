// `phone.picks` queues what the user picks: `{ bytes, name, mimeType }`. With none left, the user cancels.
jest.mock('expo-document-picker', () => {
  const { Directory, File, Paths } = require('expo-file-system');

  const { phone } = require('../phone');

  phone.picks ??= [];

  // The library copies each file into the cache under a random name.
  const copy = ({ bytes, mimeType, name }) => {
    new Directory(Paths.cache, 'DocumentPicker').create({ idempotent: true, intermediates: true });
    const file = new File(Paths.cache, 'DocumentPicker', require('node:crypto').randomUUID());
    file.write(bytes);

    return { lastModified: 0, mimeType, name, size: bytes.length, uri: file.uri };
  };

  return {
    getDocumentAsync: async ({ multiple } = {}) => {
      const assets = phone.picks.splice(0, multiple ? Infinity : 1).map(copy);

      return assets.length ? { assets, canceled: false } : { assets: null, canceled: true };
    },
  };
});
