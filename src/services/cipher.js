import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';

import { SEAL_OVERHEAD } from '../../protocol/limits';

const decrypt = (key, sealed, additionalData, output) =>
  aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData, output });

// Android returns its whole output buffer, which can end in zero bytes that were never part of the message.
const lengthIn = (sealed) => sealed.length - SEAL_OVERHEAD;

const cipher = {
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),

  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),

  importKey: (bytes) => AESEncryptionKey.import(bytes),

  seal: async (key, bytes, associated) =>
    (await aesEncryptAsync(bytes, key, { additionalData: associated })).combined(),

  open: async (key, sealed, associated) =>
    (await decrypt(key, sealed, associated, 'bytes')).subarray(0, lengthIn(sealed)),

  // Expo's TextDecoder is JavaScript that looks at every byte. By way of base64, native code does all the work.
  openAscii: async (key, sealed, associated) =>
    atob(await decrypt(key, sealed, associated, 'base64')).slice(0, lengthIn(sealed)),
};

export { cipher };
