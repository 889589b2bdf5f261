import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';

import { paced } from './pace';

const cipher = {
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),

  sha256: paced(async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),

  importKey: (bytes) => AESEncryptionKey.import(bytes),

  seal: paced(async (key, bytes, associated) =>
    (await aesEncryptAsync(bytes, key, { additionalData: associated })).combined(),
  ),

  open: paced(async (key, bytes, associated) => {
    const sealed = AESSealedData.fromCombined(bytes);
    const opened = await aesDecryptAsync(sealed, key, { additionalData: associated });

    // Android returns its whole output buffer, which can end in zero bytes that were never part of the message.
    return opened.subarray(0, bytes.length - sealed.ivSize - sealed.tagSize);
  }),
};

export { cipher };
