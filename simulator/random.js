import { createHash } from 'node:crypto';

// A hash in counter mode: the same name always gives the same stream.
const createRandom = (name) => {
  let counter = 0;

  const bytes = (length) =>
    new Uint8Array(createHash('shake128', { outputLength: length }).update(`${name}/${counter++}`).digest());
  const below = (limit) => new DataView(bytes(4).buffer).getUint32(0) % limit;

  return { below, bytes, chance: (percent) => below(100) < percent, pick: (list) => list[below(list.length || 1)] };
};

export { createRandom };
