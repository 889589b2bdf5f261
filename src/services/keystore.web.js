import { browserStore } from './modules/browserStore';
import { toBytes, toText } from '../../protocol/bytes';

const entries = browserStore('keystore');

const algorithm = (name, iv) => ({ name: 'AES-GCM', iv, additionalData: toBytes(name) });

// Each value is wrapped by a key that scripts can use but never export, and goes with it when it is removed.
const keystore = {
  read: async (name) => {
    const entry = await entries.get(name);
    if (!entry) return null;

    return toText(await crypto.subtle.decrypt(algorithm(name, entry.iv), entry.key, entry.sealed));
  },

  write: async (name, text) => {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
    const iv = crypto.getRandomValues(new Uint8Array(12));

    await entries.put(name, { key, iv, sealed: await crypto.subtle.encrypt(algorithm(name, iv), key, toBytes(text)) });
  },

  remove: entries.remove,
};

export { keystore };
