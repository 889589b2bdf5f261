// No 0, O, 1, l or I: these get read aloud and typed into televisions.
const CLASSES = ['abcdefghijkmnopqrstuvwxyz', 'ABCDEFGHJKLMNPQRSTUVWXYZ', '23456789', '!#$%&*+?@'];
const ALPHABET = CLASSES.join('');
const RANGE = 2 ** 16;

const GENERATOR_SIZES = {
  password: { initial: 20, max: 64, min: 8 },
  passphrase: { initial: 6, max: 12, min: 4 },
  pin: { initial: 6, max: 12, min: 4 },
};

// Drawing again above the last whole multiple keeps every choice equally likely.
const pick = (choices, randomBytes) => {
  const [high, low] = randomBytes(2);
  const drawn = high * 256 + low;

  return drawn < RANGE - (RANGE % choices.length) ? choices[drawn % choices.length] : pick(choices, randomBytes);
};

const picks = (choices, size, randomBytes) => Array.from({ length: size }, () => pick(choices, randomBytes));

const GENERATORS = {
  passphrase: ({ randomBytes, size, words }) => picks(words, size, randomBytes).join('-'),
  password: (options) => {
    const characters = picks(ALPHABET, options.size, options.randomBytes);
    const hasEveryClass = CLASSES.every((members) => characters.some((character) => members.includes(character)));

    return hasEveryClass ? characters.join('') : GENERATORS.password(options);
  },
  pin: ({ randomBytes, size }) => picks('0123456789', size, randomBytes).join(''),
};

const generate = (style, options) => GENERATORS[style](options);

export { generate, GENERATOR_SIZES };
