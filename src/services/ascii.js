import { aesDecryptAsync } from 'expo-crypto';

// Expo's TextDecoder is JavaScript that looks at every byte. By way of base64, native code does all the work.
const decryptAscii = async (sealed, key, options) =>
  atob(await aesDecryptAsync(sealed, key, { ...options, output: 'base64' }));

export { decryptAscii };
