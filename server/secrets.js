import { createHash, randomBytes } from 'node:crypto';

const randomHex = (bytes) => randomBytes(bytes).toString('hex');

// Tokens, codes and purchase ids are stored only as this.
const fingerprint = (...parts) => createHash('sha256').update(JSON.stringify(parts)).digest('hex');

export { fingerprint, randomHex };
