import { csv, read } from './helpers.js';

const LOGIN = { title: 'Bank', Site: 'https://bank.example', Username: 'sam', 'Password*': 'p,1' };
const OTP = 'otpauth://totp/x?secret=ABC';
const skippedRows = ({ skipped }) => skipped.map(({ reason, row }) => [row, reason]);

test('Bitwarden CSV: custom fields are masked, and a family export keeps its collection', async () => {
  const { entries, items } = await read(
    'collections,type,name,notes,fields,reprompt,login_uri,login_username,login_password,login_totp,favorite\n' +
      'Family,login,Bank,Quiet,"Branch: High St\nWords: one: two\nthree",1,https://bank.example,sam,"p,1",,1',
  );

  expect(items).toEqual([
    { ...LOGIN, 'Branch*': 'High St', 'Words*': 'one: two\nthree', 'Notes*': 'Quiet', Collections: 'Family' },
  ]);
  expect(entries[0].pinned).toBe(true);
});

test('1Password: archived rows are named', async () => {
  const result = await read(
    'Title,Url,Username,Password,OTPAuth,Favorite,Archived,Tags,Notes\n' +
      `Bank,https://bank.example,sam,"p,1",${OTP},false,false,,\nOld,,sam,x,,false,true,,`,
  );

  expect(result.items).toEqual([{ ...LOGIN, 'One-time code key*': OTP }]);
  expect(skippedRows(result)).toEqual([[3, expect.stringContaining('archived')]]);
});

test('Apple Passwords and Chrome, whose rows may lack the last cell', async () => {
  const row = 'Bank,https://bank.example,sam,"p,1"';

  expect((await read(`Title,URL,Username,Password,Notes,OTPAuth\n${row},,`)).items).toEqual([LOGIN]);
  expect((await read(`name,url,username,password,note\n${row}`)).items).toEqual([LOGIN]);
});

test('Firefox: the site names the item, and its bookkeeping is said to be left out', async () => {
  const { items, leftOut } = await read(
    'url,username,password,httpRealm,formActionOrigin,guid,timeCreated,timeLastUsed,timePasswordChanged\n' +
      'https://www.bank.example:8443,sam,x,,https://bank.example,{1},1,2,3',
  );

  expect(items).toEqual([
    { title: 'bank.example', Site: 'https://www.bank.example:8443', Username: 'sam', 'Password*': 'x' },
  ]);
  expect(leftOut).toEqual(['formActionOrigin', 'guid', 'timeCreated', 'timeLastUsed', 'timePasswordChanged']);
});

test('LastPass: the lines of a typed note become fields', async () => {
  const extra = 'NoteType:Wi-Fi Password\nSSID:Maple\nPassword:a:b\nKey Index:\nNotes:In the hall\nupstairs';
  const { items } = await read(
    csv([
      ['url', 'username', 'password', 'totp', 'extra', 'name', 'grouping', 'fav'],
      ['http://sn', '', '', '', extra, 'Home', '', '0'],
    ]),
  );

  expect(items).toEqual([
    { title: 'Home', 'Type*': 'Wi-Fi Password', SSID: 'Maple', 'Password*': 'a:b', notes: 'In the hall\nupstairs' },
  ]);
});

test('KeePassXC: the recycle bin stays out', async () => {
  const result = await read(
    'Group,Title,Username,Password,URL,Notes,TOTP,Icon,Last Modified,Created\n' +
      'Root,Bank,sam,"p,1",https://bank.example,,,0,2027,2027\nRoot/Recycle Bin,Old,sam,x,,,,0,2027,2027',
  );

  expect(result.items).toEqual([{ ...LOGIN, Group: 'Root' }]);
  expect(skippedRows(result)).toEqual([[3, 'It is in the recycle bin.']]);
});

test('Proton Pass: email and username stay apart, and a card’s note is masked', async () => {
  const { items } = await read(
    'type,name,url,email,username,password,note,totp,createTime,modifyTime,vault\n' +
      'login,Bank,https://bank.example,sam@example.com,sam,"p,1",,,1,2,\ncreditCard,Card,,,,,"{""n"":""1""}",,1,2,',
  );

  expect(items).toEqual([
    { ...LOGIN, Email: 'sam@example.com' },
    { title: 'Card', 'Notes*': '{"n":"1"}' },
  ]);
});

test('Bitwarden JSON: cards, identities, nulls, and a type from the future', async () => {
  const result = await read(
    JSON.stringify({
      encrypted: false,
      collections: [{ id: 'c', name: 'Family' }],
      items: [
        {
          type: 1,
          name: 'Bank',
          collectionIds: ['c'],
          fields: [
            { name: 'Phone', type: 0, value: '555-0100' },
            { name: 'Email', type: 1, value: 'hidden@example.com' },
            { name: null, type: 2, value: true },
          ],
          login: { uris: [{ uri: 'https://bank.example' }], username: 'sam', password: 'p,1', totp: null },
          passwordHistory: [{ password: 'old' }],
        },
        { type: 3, name: 'Visa', card: { cardholderName: 'Sam', number: '4111', code: '012', expYear: '2030' } },
        { type: 4, name: 'Me', notes: null, fields: null, identity: { firstName: 'Sam', passportNumber: 'X1' } },
        { type: 9, name: 'Key', sshKey: { privateKey: 'k' } },
        null,
      ],
    }),
  );

  expect(result.items).toEqual([
    { ...LOGIN, Phone: '555-0100', 'Email*': 'hidden@example.com', 'Other*': 'true', Folder: 'Family' },
    { title: 'Visa', 'Cardholder name': 'Sam', 'Number*': '4111', 'Security code*': '012', 'Expiry year': '2030' },
    { title: 'Me', 'First name': 'Sam', 'Passport number*': 'X1' },
    { title: 'Key', 'Private key*': 'k' },
  ]);
  expect(result.entries.map(({ data }) => data.type)).toEqual(['credential', 'account', 'document', 'note']);
  expect(result.leftOut).toEqual(['earlier passwords']);
  expect(result.skipped).toEqual([{ reason: 'It is incomplete or damaged.', row: 5 }]);
});

test('Bitwarden JSON from a script that quotes its numbers masks the same values', async () => {
  const item = { fields: [{ name: 'Email', type: '1', value: 'a@example.com' }], notes: 'Quiet', type: '2' };
  const items = ['0', '1'].map((reprompt) => ({ ...item, name: `Note ${reprompt}`, reprompt }));

  expect((await read(JSON.stringify({ items }))).items).toEqual([
    { title: 'Note 0', 'Email*': 'a@example.com', notes: 'Quiet' },
    { title: 'Note 1', 'Email*': 'a@example.com', 'Notes*': 'Quiet' },
  ]);
});
