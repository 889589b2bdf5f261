import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

import { digest, fromBase64 } from '../../../protocol/bytes.js';
import { VaultError } from '../VaultError.js';

const PHRASE_WORDS = 24;
const COMPARED_WORDS = 6;

const phraseOf = ({ seed }) => entropyToMnemonic(fromBase64(seed), wordlist).split(' ');

// People paste phrases with numbers, commas, capitals and line breaks.
const seedOf = (text) => {
  const words = text
    .normalize('NFKC')
    .toLowerCase()
    .split(/[\s\d.,;:()-]+/)
    .filter(Boolean);

  const unknown = words.findIndex((word) => !wordlist.includes(word));
  if (unknown >= 0) throw new VaultError('bad-phrase', { position: unknown + 1 });
  if (words.length !== PHRASE_WORDS) throw new VaultError('bad-phrase', { count: words.length });
  if (!validateMnemonic(words.join(' '), wordlist)) throw new VaultError('bad-phrase', { checksum: true });

  return mnemonicToEntropy(words.join(' '), wordlist);
};

const wordsOf = (...parts) =>
  entropyToMnemonic(digest('comparison', ...parts), wordlist)
    .split(' ')
    .slice(0, COMPARED_WORDS);

// What two people read to each other before one admits the other.
const comparisonWords = (genesis, { boxKey, signKey }) => ({
  household: wordsOf(genesis),
  joiner: wordsOf(signKey, boxKey),
});

export { comparisonWords, phraseOf, seedOf, wordlist };
