// Takes from `phone.picks`, as the document picker does. `phone.cameraRefused` refuses the camera's permission.
jest.mock('expo-image-picker', () => {
  const { File, Paths } = require('expo-file-system');

  const { phone, present } = require('../phone');

  // The library copies each picture into the cache under a random name.
  const copy = ({ bytes, name = null }) => {
    const file = new File(Paths.cache, 'ImagePicker', `${require('node:crypto').randomUUID()}.jpeg`);
    file.create({ intermediates: true });
    file.open().writeBytes(bytes);

    return { fileName: name, fileSize: bytes.length, type: 'image', uri: file.uri };
  };

  const pick = (count) => {
    present();
    const assets = phone.picks.splice(0, count).map(copy);

    return assets.length ? { assets, canceled: false } : { assets: null, canceled: true };
  };

  return {
    launchCameraAsync: async () => (phone.cameraRefused ? Promise.reject(new Error('Missing permission')) : pick(1)),
    launchImageLibraryAsync: async ({ allowsMultipleSelection }) => pick(allowsMultipleSelection ? Infinity : 1),
    requestCameraPermissionsAsync: async () => ({ granted: !phone.cameraRefused }),
  };
});
