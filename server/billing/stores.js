import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

const fromFile = (variable, path, read) => {
  try {
    return read(readFileSync(path));
  } catch ({ code }) {
    throw new Error(`${variable} does not name a usable file${code ? ` (${code})` : ''}.`);
  }
};

const checkedKey = (pem) => createPrivateKey(pem).export({ format: 'pem', type: 'pkcs8' });

const openApple = async ({ keyFile, rootFiles, ...config }) => {
  const { createAppleStore } = await import('./apple.js');

  return createAppleStore({
    ...config,
    key: fromFile('APPLE_KEY_FILE', keyFile, checkedKey),
    roots: rootFiles.map((file) => fromFile('APPLE_ROOT_FILES', file, (bytes) => new X509Certificate(bytes).raw)),
  });
};

const openGoogle = async ({ keyFile, packageName }) => {
  const { createGoogleStore } = await import('./google.js');
  const account = fromFile('GOOGLE_KEY_FILE', keyFile, (bytes) => {
    const { client_email: email, private_key: key } = JSON.parse(bytes);

    return { email, key: checkedKey(key) };
  });

  return createGoogleStore({ ...account, packageName });
};

// A store's library is large, so it is loaded only on a server that is set up for that store.
const openStores = async ({ apple, google }) => ({
  apple: apple && (await openApple(apple)),
  google: google && (await openGoogle(google)),
});

export { openStores };
