import { transfer } from 'comlink';

const NONCE = 12;

const gcm = (iv, additionalData) => ({ additionalData, iv, name: 'AES-GCM' });

const handedOver = (bytes) => transfer(bytes, [bytes.buffer]);

const decrypt = (key, sealed, associated) =>
  crypto.subtle.decrypt(gcm(sealed.subarray(0, NONCE), associated), key, sealed.subarray(NONCE));

const webCrypto = {
  sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),

  importKey: (bytes) => crypto.subtle.importKey('raw', bytes, 'AES-GCM', false, ['decrypt', 'encrypt']),

  seal: async (key, bytes, associated) => {
    const nonce = crypto.getRandomValues(new Uint8Array(NONCE));
    const encrypted = new Uint8Array(await crypto.subtle.encrypt(gcm(nonce, associated), key, bytes));
    const sealed = new Uint8Array(NONCE + encrypted.length);

    sealed.set(nonce);
    sealed.set(encrypted, NONCE);

    return handedOver(sealed);
  },

  open: async (...values) => handedOver(new Uint8Array(await decrypt(...values))),
};

export { webCrypto };
