/*
 * A shorter form of JSON for lists of like objects. Decoding text is most of a start on a phone, and most of a row's
 * text is what every row repeats: its keys, its category, the labels of its fields.
 *
 * A shape is an object's keys and the values that it shares with others, with [] in place of each value of its own.
 * An object is packed as [its shape's number, ...its own values], and an array as [LIST, ...its values].
 */
const LIST = -1;
const OWN = [];

// Only a hint about what repeats: any JSON comes back exactly.
const SHARED = new Set(
  'author category format hasHistory key keyId kind label pinned secret state template type'.split(' '),
);

const isNested = (value) => typeof value === 'object' && value !== null;

const packAll = (values) => {
  const numbers = new Map();

  const pack = (value) => {
    if (!isNested(value)) return value;
    if (Array.isArray(value)) return [LIST, ...value.map(pack)];

    const [packed, shape] = [[0], { ...value }];
    Object.keys(value).forEach((key) => {
      const part = value[key];
      if (part === undefined || part === null || (SHARED.has(key) && !isNested(part))) return;

      shape[key] = OWN;
      packed.push(pack(part));
    });

    const text = JSON.stringify(shape);
    if (!numbers.has(text)) numbers.set(text, numbers.size);
    packed[0] = numbers.get(text);

    return packed;
  };

  return { packed: values.map(pack), shapes: [...numbers.keys()].map((text) => JSON.parse(text)) };
};

// Plain loops: with no JIT, a callback for each value costs more than the copying.
const unpackAll = ({ packed, shapes }) => {
  const ownKeys = shapes.map((shape) => Object.keys(shape).filter((key) => isNested(shape[key])));

  const unpack = (parts) => {
    const keys = parts[0] === LIST ? undefined : ownKeys[parts[0]];
    const value = keys ? { ...shapes[parts[0]] } : parts.slice(1);

    for (let index = 1, { length } = parts; index < length; index += 1) {
      const part = parts[index];
      value[keys ? keys[index - 1] : index - 1] = typeof part === 'object' && part !== null ? unpack(part) : part;
    }

    return value;
  };

  return packed.map(unpack);
};

export { packAll, unpackAll };
