import { createCipheriv, randomBytes } from 'node:crypto';

import { toBytes, toHex } from '../../../protocol/bytes';
import { cipher } from '../cipher';

const secret = cipher.randomBytes(32);
const associated = toBytes('header');

test('random bytes differ, and SHA-256 matches the standard vector', async () => {
  expect(toHex(cipher.randomBytes(32))).not.toBe(toHex(secret));
  expect(toHex(await cipher.sha256(toBytes('abc')))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test.each([[[]], [[0]], [[1, 2, 0, 0]]])('%j comes back with no byte added or dropped', async (values) => {
  const key = await cipher.importKey(secret);
  const sealed = await cipher.seal(key, Uint8Array.from(values), associated);

  expect(sealed).toHaveLength(12 + values.length + 16);
  expect([...(await cipher.open(key, sealed, associated))]).toEqual(values);
  expect(await cipher.openAscii(key, sealed, associated)).toBe(String.fromCharCode(...values));
});

test('it opens standard AES-256-GCM, and refuses a forgery', async () => {
  const nonce = randomBytes(12);
  const aes = createCipheriv('aes-256-gcm', secret, nonce).setAAD(associated);
  const sealed = new Uint8Array(Buffer.concat([nonce, aes.update('valve'), aes.final(), aes.getAuthTag()]));
  const key = await cipher.importKey(secret);

  expect(toHex(await cipher.open(key, sealed, associated))).toBe(toHex(toBytes('valve')));
  await expect(cipher.open(key, sealed, toBytes('another header'))).rejects.toBeDefined();
  await expect(cipher.open(key, sealed.subarray(0, 20), associated)).rejects.toBeDefined();
});
