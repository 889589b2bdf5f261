const KEYPAD = '22233344455566677778889999';
const PART = String.raw`(?:\(\+?\d+\)|[\d*#])`;
const GAP = String.raw`(?:(?: - | -|- )(?=\d{3})|[ .-]?)`;
const LETTERS = String.raw`(?:-[A-Z][A-Z\d-]+\b)?`;
const EXTENSION = String.raw`(?:[, (]*(?:x|[eE]xt\.?|extension) *(\d+))?`;
const NUMBER = new RegExp(String.raw`(\+?(?:\d{2,5}\/)?${PART}(?:${GAP}${PART})*${LETTERS})${EXTENSION}`, 'g');
const HOURS = /\b\d{1,2} ?(\/7|h|hrs?|hours?|am|pm)\b/gi;
// Two numbers written side by side must not be dialled as one.
const MAX_DIGITS = 15;

const MAPS = {
  android: 'geo:0,0?q=',
  ios: 'https://maps.apple.com/?q=',
  web: 'https://www.openstreetmap.org/search?query=',
};

const dialled = (written) =>
  written
    .replace(/^(\+\d+) *\(0\)/, '$1')
    .replace(/[A-Z]/g, (letter) => KEYPAD[letter.charCodeAt(0) - 65])
    .replace(/[^\d+*#]/g, '');

const phone = (value) => {
  const plain = value
    .slice(0, 500)
    .normalize('NFKC')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/ +/g, ' ');
  const numbers = [...plain.replace(HOURS, '').matchAll(NUMBER)]
    .map(([, written, extension]) => ({ digits: dialled(written), extension }))
    .filter(({ digits }) => digits.length >= 3 && digits.replace('+', '').length <= MAX_DIGITS);
  const number = numbers.find(({ digits }) => digits.length >= 7) ?? numbers.at(-1);

  return number && `tel:${number.digits.replaceAll('#', '%23')}${number.extension ? `,${number.extension}` : ''}`;
};

// encodeURIComponent throws on half of a surrogate pair.
const encoded = (text) => encodeURIComponent(text.replace(/\p{Cs}/gu, ''));

const email = (value) => {
  const [, name, domain] = value.slice(0, 500).match(/([^\s<>@:,;]+)@([^\s<>@,;?]+)/) ?? [];

  return name && `mailto:${encoded(name)}@${encoded(domain)}`;
};

const url = (value) => {
  if (/[\s\\\p{Cc}]/u.test(value)) return undefined;
  if (/^https?:\/\/[^/]/i.test(value)) return value.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  // A router's page is on the home network, where it has no certificate.
  if (/^(\d{1,3}(\.\d{1,3}){3}|[\w.-]+\.(local|lan))(:\d+)?([/?#]|$)/i.test(value)) return `http://${value}`;

  return /^[^:/?#@.]+(\.[^:/?#@.]+)+(:\d+)?([/?#]|$)/.test(value) ? `https://${value}` : undefined;
};

const address = (value, platform) => `${MAPS[platform]}${encoded(value.replace(/\s*\n\s*/g, ', '))}`;

const LINKS = { address, email, phone, url };

// What another app can open for a field. The scheme is always one written here, never one from the value.
const linkOf = ({ kind, value }, platform) =>
  value.trim() && Object.hasOwn(LINKS, kind) ? LINKS[kind](value.trim(), platform) : undefined;

export { linkOf };
