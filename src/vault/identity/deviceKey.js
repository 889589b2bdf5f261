import { personalKeyOf } from './identity.js';
import { toBytes } from '../../../protocol/bytes.js';

// Everything on the device is sealed with one random key, which the personal key wraps. A change of identity
// therefore rewrites one row.
const ASSOCIATED = toBytes('household/v1/device-key');

const readWrappedKey = async ({ database }) => (await database.all('SELECT sealed FROM device_key', []))[0]?.sealed;

const wrapKey = async (ports, identity, bytes) =>
  ports.cipher.seal(await personalKeyOf(ports, identity), bytes, ASSOCIATED);

// Undefined if the key was wrapped for another identity.
const unwrapKey = async (ports, identity, wrapped) =>
  ports.cipher.open(await personalKeyOf(ports, identity), wrapped, ASSOCIATED).catch(() => undefined);

export { readWrappedKey, unwrapKey, wrapKey };
