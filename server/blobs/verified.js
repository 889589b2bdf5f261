import { createHash } from 'node:crypto';

import { insist } from '../Refusal.js';

// Passes chunks on, and throws as soon as they cannot be this blob. The chunk that completes it is held back until
// the hash is known, so that no store ever has the whole of a wrong one.
async function* verified(chunks, { blobHash, blobSize }) {
  const hash = createHash('sha256');
  let size = 0;
  let last;

  for await (const chunk of chunks) {
    size += chunk.length;
    insist(size <= blobSize, 'bad-blob');
    hash.update(chunk);

    if (size < blobSize) yield chunk;
    else last ??= chunk;
  }

  insist(size === blobSize && hash.digest('hex') === blobHash, 'bad-blob');
  yield last;
}

export { verified };
