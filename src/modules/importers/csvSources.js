import { fieldNamed } from './foundField.js';
import { TEXT } from '../strings/index.js';

const { labels, skips } = TEXT.transfer;
const RECYCLE_BIN = /(^|\/)(recycle bin|papierkorb|corbeille|papelera( de reciclaje)?|cestino|prullenbak)(\/|$)/i;
const LASTPASS_NOTE = 'http://sn';

const isYes = (cell = '') => /^(1|true|yes)$/i.test(cell.trim());

// A line with no label carries on the value above it.
const labelledLines = (text, pattern, toField) =>
  text.split('\n').reduce((fields, line) => {
    const [, label, value] = line.match(pattern) ?? [];

    if (label?.trim()) fields.push({ ...toField(label), value });
    else if (fields.length) fields.at(-1).value += `\n${line}`;
    else fields.push({ ...toField(labels.other), value: line });

    return fields;
  }, []);

// Bitwarden's CSV does not say which custom fields were hidden, so all of them are.
const bitwardenFields = (text = '') =>
  labelledLines(text, /^(.{1,100}?): (.*)$/, (label) => ({ kind: 'code', label, secret: true }));

const lastPassNote = (cell) => {
  const url = cell.url === LASTPASS_NOTE ? '' : cell.url;
  if (!/^NoteType:/.test(cell.extra)) return { cells: new Map([['url', url]]) };

  const [lines, ...notes] = cell.extra.split('\nNotes:');
  const fields = labelledLines(lines.replace(/^Note/, ''), /^([A-Z][\w /().'-]{0,40}):(.*)$/, fieldNamed);

  return { cells: new Map(Object.entries({ extra: notes.join('\nNotes:'), url })), fields };
};

// `marks` are the columns that tell a manager's export, `used` those that `read` handles, and `leftOut` the manager's
// own bookkeeping. `read` takes a row's cells by column and gives what is special about it.
const SOURCES = [
  {
    name: 'Bitwarden',
    marks: ['loginusername', 'loginpassword'],
    used: ['favorite', 'fields', 'reprompt', 'type'],
    read: (cell) => ({
      fields: bitwardenFields(cell.fields),
      pinned: isYes(cell.favorite),
      secretNotes: isYes(cell.reprompt),
      template: /^login$/i.test(cell.type) ? 'login' : undefined,
    }),
  },
  {
    name: '1Password',
    marks: ['title', 'otpauth', 'archived'],
    used: ['archived', 'favorite'],
    read: (cell) => ({ pinned: isYes(cell.favorite), reason: isYes(cell.archived) && skips.archived }),
  },
  {
    name: 'LastPass',
    marks: ['url', 'extra', 'grouping'],
    used: ['fav'],
    read: (cell) => ({ ...lastPassNote(cell), pinned: isYes(cell.fav) }),
  },
  {
    name: 'Firefox',
    marks: ['url', 'httprealm', 'formactionorigin'],
    leftOut: ['formactionorigin', 'guid', 'timecreated', 'timelastused', 'timepasswordchanged'],
    untitled: true,
  },
  {
    name: 'KeePassXC',
    marks: ['group', 'title', 'username', 'password', 'url', 'notes'],
    leftOut: ['icon', 'lastmodified', 'created'],
    read: (cell) => ({ reason: RECYCLE_BIN.test(cell.group) && skips.deleted }),
  },
  {
    name: 'Proton Pass',
    marks: ['type', 'createtime', 'modifytime', 'vault'],
    leftOut: ['type', 'createtime', 'modifytime'],
    // Cards and identities come as JSON in the note.
    read: (cell) => ({ secretNotes: !/^(login|note|alias)$/i.test(cell.type) }),
  },
  { name: 'Apple Passwords', marks: ['title', 'url', 'username', 'password', 'otpauth'] },
  { name: TEXT.transfer.spreadsheet, marks: [] },
];

const csvSourceOf = (keys) => ({
  leftOut: [],
  read: () => ({}),
  used: [],
  ...SOURCES.find(({ marks }) => marks.every((mark) => keys.includes(mark))),
});

export { csvSourceOf };
