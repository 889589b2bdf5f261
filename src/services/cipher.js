import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';

import { decryptAscii } from './ascii';
import { paced } from './pace';

// Android returns its whole output buffer, which can end in zero bytes that were never part of the message.
const opening = (decrypt, cut) =>
  paced(async (key, bytes, associated) => {
    const sealed = AESSealedData.fromCombined(bytes);
    const opened = await decrypt(sealed, key, { additionalData: associated });

    return cut(opened, bytes.length - sealed.ivSize - sealed.tagSize);
  });

const cipher = {
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),

  sha256: paced(async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),

  importKey: (bytes) => AESEncryptionKey.import(bytes),

  seal: paced(async (key, bytes, associated) =>
    (await aesEncryptAsync(bytes, key, { additionalData: associated })).combined(),
  ),

  open: opening(aesDecryptAsync, (bytes, length) => bytes.subarray(0, length)),

  openAscii: opening(decryptAscii, (text, length) => text.slice(0, length)),
};

export { cipher };
