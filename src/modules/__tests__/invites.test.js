import { appLink, readInvite, webLink } from '../invites.js';
import { TEXT } from '../strings/index.js';

const INVITE = { code: 'ABCD2345', server: 'https://vault.example.com:8443' };

test.each(['ABCD2345', 'abcd 2345', ' AbCd-2345\n'])('the code %j is read', (text) => {
  expect(readInvite(text)).toEqual({ code: 'ABCD2345' });
});

test('both links, and the whole message, carry the code and the server', () => {
  const message = TEXT.family.invite.message({ code: INVITE.code, link: webLink(INVITE) });

  expect([webLink(INVITE), appLink(INVITE), message].map(readInvite)).toEqual([INVITE, INVITE, INVITE]);
});

test.each([
  '',
  'ABCD234',
  'ABCD23456',
  'ABCD234O',
  'http://vault.example.com/join#ABCD2345',
  'https://user@vault.example.com/join#ABCD2345',
  'household://join?server=https://vault.example.com',
  'household://join?code=ABCD2345&server=ftp://vault.example.com',
])('%j is no invite', (text) => {
  expect(readInvite(text)).toBeUndefined();
});
