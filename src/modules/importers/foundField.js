import { columnKey, FOLDERS, PASSWORDS, plainKind } from './vocabulary.js';
import { TEXT } from '../strings/index.js';

const { labels } = TEXT.transfer;

const STANDARD = [
  [['url', 'uri', 'loginuri'], { key: 'site', label: labels.site }],
  [['username', 'loginusername'], { key: 'username', label: labels.username }],
  [['password', 'loginpassword'], { key: 'password', label: labels.password }],
  [['totp', 'logintotp', 'otpauth'], { label: labels.totp }],
  [['folder', 'grouping'], { label: labels.folder }],
];
const SPELLINGS = 'PIN PUK IBAN BIC SSID URL ID VIN SSN CVV CVC OTP 2FA IP DOB ZIP Wi-Fi WiFi WLAN'.split(' ');

// `PIN CODE` and `pin code` give one label.
const sentenceCase = (name) =>
  name
    .toLowerCase()
    .replace(/[\w-]+/g, (word) => SPELLINGS.find((spelling) => spelling.toLowerCase() === word) ?? word)
    .replace(/^./, (first) => first.toUpperCase());

// What a column's name says about its values. They are secret unless the name is one that is known to be harmless.
const fieldNamed = (name) => {
  const key = columnKey(name);
  const [, standard] = STANDARD.find(([keys]) => keys.includes(key)) ?? [];
  const folder = FOLDERS.includes(key);
  const plain = folder ? 'text' : plainKind(name);

  return {
    folder,
    kind: plain ?? (PASSWORDS.includes(key) ? 'password' : 'code'),
    label: sentenceCase(name),
    secret: !plain,
    ...standard,
  };
};

export { fieldNamed };
