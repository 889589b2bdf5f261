// `phone.shared` lists what other apps were handed: `{ bytes, name, mimeType }`.
jest.mock('expo-sharing', () => {
  const { File } = require('expo-file-system');

  const { phone, present } = require('../phone');

  phone.shared ??= [];

  return {
    isAvailableAsync: async () => true,
    shareAsync: async (url, { mimeType } = {}) => {
      if (!url.startsWith('file:')) throw new Error('Only local file URLs are supported');

      present();
      const file = new File(url);
      phone.shared.push({ bytes: await file.bytes(), mimeType, name: file.name });
    },
  };
});
