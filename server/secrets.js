import { hash, randomBytes, randomInt } from 'node:crypto';

const randomHex = (bytes) => randomBytes(bytes).toString('hex');

// 16 hex digits. Unlike randomBytes, randomInt draws on a pool, which matters once for every commit.
const randomTag = () =>
  [0, 1]
    .map(() =>
      randomInt(2 ** 32)
        .toString(16)
        .padStart(8, '0'),
    )
    .join('');

// Tokens, codes and purchase ids are stored only as this.
const fingerprint = (...parts) => hash('sha256', JSON.stringify(parts));

export { fingerprint, randomHex, randomTag };
