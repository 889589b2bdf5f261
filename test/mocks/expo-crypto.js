// jest-expo's own mocks return zeros. These do the real work with Node's crypto.
jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const { createHash, randomFillSync, randomUUID } = require('node:crypto');

  return {
    digest: (algorithm, output, data) => output.set(createHash(algorithm.replace('-', '')).update(data).digest()),
    getRandomValues: (array) => randomFillSync(array),
    randomUUID: () => randomUUID(),
  };
});

jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
  const { createCipheriv, createDecipheriv, randomBytes } = require('node:crypto');
  const { Platform } = require('react-native');

  const IV_SIZE = 12;
  const TAG_SIZE = 16;
  const android = Platform.OS === 'android';

  const bytesOf = (input = '') => (typeof input === 'string' ? Buffer.from(input, 'base64') : input);
  const joined = (...parts) => new Uint8Array(Buffer.concat(parts));

  class EncryptionKey {
    static async import(bytes) {
      if (bytes.length !== 32) throw new Error(`Invalid key byte length: ${bytes.length}`);

      return Object.assign(new EncryptionKey(), { secret: bytes.slice() });
    }
  }

  class SealedData {
    ivSize = IV_SIZE;
    tagSize = TAG_SIZE;

    static fromCombined(combined) {
      if (android && typeof combined === 'string') throw new Error('Cannot convert a string to ByteArray');
      if (bytesOf(combined).length < IV_SIZE + TAG_SIZE) throw new Error('Invalid SealedData config');

      return Object.assign(new SealedData(), { content: joined(bytesOf(combined)) });
    }

    async combined() {
      return this.content.slice();
    }
  }

  const encryptAsync = async (plaintext, { secret }, { additionalData }) => {
    const iv = randomBytes(IV_SIZE);
    const aes = createCipheriv('aes-256-gcm', secret, iv).setAAD(bytesOf(additionalData));

    return SealedData.fromCombined(joined(iv, aes.update(bytesOf(plaintext)), aes.final(), aes.getAuthTag()));
  };

  const decryptAsync = async ({ content }, { secret }, { additionalData, output }) => {
    const aes = createDecipheriv('aes-256-gcm', secret, content.subarray(0, IV_SIZE))
      .setAAD(bytesOf(additionalData))
      .setAuthTag(content.subarray(-TAG_SIZE));

    // Android returns a buffer of getOutputSize() bytes, which may be more than it wrote.
    const spare = Buffer.alloc(android ? TAG_SIZE : 0);
    const plaintext = joined(aes.update(content.subarray(IV_SIZE, -TAG_SIZE)), aes.final(), spare);

    return output === 'base64' ? Buffer.from(plaintext).toString('base64') : plaintext;
  };

  return { EncryptionKey, SealedData, decryptAsync, encryptAsync };
});
