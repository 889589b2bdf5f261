import { fold } from '../search/fold.js';

// `Last Modified`, `last_modified` and `LASTMODIFIED` are one column.
const columnKey = (name) => fold(name).replace(/[^a-z0-9]/g, '');

const words = (list) => list.trim().split(/\s+/);

const TITLES = words(`title name item itemname accountname service what entry subject account titel titre nom titulo
  nombre nome naam bezeichnung`);

const NOTES = words(`notes note extra comments comment remarks notizen notiz bemerkung notas remarques opmerkingen`);

const FOLDERS = words(`folder group grouping collections vault tags category kategorie categoria categorie`);

// Columns that are safe to show, by the kind of field that they become. Any other column is masked.
const PLAIN = {
  url: words(`url uri website site web link webaddress loginuri webseite`),
  email: words(`email emailaddress mail recoveryemail correo courriel`),
  phone: words(`phone phonenumber telephone tel mobile cell fax telefon telefono homephone workphone mobilephone
    emergencyphone supportphone`),
  code: words(`username user login loginusername userid benutzername benutzer usuario identifiant utilisateur network
    networkname ssid wifiname`),
  text: words(`type kind location where room place ort
    lieu address adresse direccion street city town state country zip zipcode postcode postalcode contact contactname
    firstname lastname fullname who owner person for relation relationship role company provider bank insurer doctor vet
    pharmacy hospital school make model brand date due duedate expires expiry expirydate renewal renewaldate birthday
    birthdate dateofbirth dob created modified updated lastmodified lastupdated amount cost price frequency status
    allergies allergy medication medications medicines dose bloodtype conditions description instructions steps hours
    httprealm language title name`),
};

const PASSWORDS = words(`password pass pw pwd loginpassword passwort kennwort motdepasse contrasena clave wachtwoord`);
const COLUMN_NAMES = new Set([
  ...[TITLES, NOTES, FOLDERS, PASSWORDS, ...Object.values(PLAIN)].flat(),
  ...words('pin code value details number accountnumber policynumber secret totp otpauth'),
]);

const SECRET_WORDS = new RegExp(
  [
    'pass(?:word|wort|code|phrase|key)|kennwort|wachtwoord|contrasena|mot de passe|secret|combination|otpauth',
    'private key|(?:api|licen[cs]e|recovery|wi ?fi|network|security) key|(?:recovery|seed) (?:phrase|words)',
    '(?:account|card|policy|loan|passport|security) (?:number|no\\b|#)',
    '(?:\\b|_)(?:pass|pw|pwd|pins?|puk|(?<!zip |post |postal )codes?|combo|cvv|cvc|t?otp|token|iban|ssn|clave)(?![a-z])',
  ].join('|'),
);

const mentionsSecret = (text) => SECRET_WORDS.test(fold(text.replaceAll('-', ' ')));

// A long run of digits, or a word that mixes letters and digits, may be a key that nobody labelled.
const isCodeLike = (word) =>
  word.length >= 8 &&
  (/(\d\D?){13}/.test(word) || (/\d/.test(word) && /[a-z]/i.test(word) && !/^https?:|@[\w-]+\./.test(word)));

const looksSecret = (text) => mentionsSecret(text) || /(\d{4} ){3}\d/.test(text) || text.split(/\s+/).some(isCodeLike);

const isColumnName = (cell) => cell.length < 40 && COLUMN_NAMES.has(columnKey(cell));

const plainKind = (label) => Object.keys(PLAIN).find((kind) => PLAIN[kind].includes(columnKey(label)));

export { columnKey, FOLDERS, isColumnName, looksSecret, mentionsSecret, NOTES, PASSWORDS, plainKind, TITLES };
