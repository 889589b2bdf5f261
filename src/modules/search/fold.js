// Letters that Unicode does not split into a base and an accent.
const PLAIN = { ß: 'ss', æ: 'ae', ð: 'd', ø: 'o', þ: 'th', đ: 'd', ı: 'i', ł: 'l', œ: 'oe', ς: 'σ' };

const NOT_ASCII = /[\u0080-\uffff]/;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, hyphens, apostrophes, and the letters above.
const FOLDED = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0652\u2010\u2011\u2018\u2019ßæðøþđıłœς]/g;

// Text as search compares it. Hyphens and apostrophes go, so "wifi" is in "Wi-Fi" and "5550100" in "555-0100".
const fold = (text) => {
  const lower = NOT_ASCII.test(text)
    ? text
        .normalize('NFKD')
        .toLowerCase()
        .replace(FOLDED, (character) => PLAIN[character] ?? '')
    : text.toLowerCase();

  return lower.replaceAll('-', '').replaceAll("'", '');
};

const termsOf = (query) => fold(query).split(/\s+/).filter(Boolean);

export { fold, termsOf };
