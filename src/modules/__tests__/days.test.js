import { execFileSync } from 'node:child_process';

import { isDay, isDayTime } from '../days.js';

// A process reads its zone once, so each zone gets its own.
const inZone = (TZ, expression) =>
  execFileSync(
    process.execPath,
    ['--input-type=module', '-e', `import * as days from './src/modules/days.js'; console.log(${expression})`],
    { encoding: 'utf8', env: { ...process.env, LC_ALL: 'en_GB', TZ } },
  ).trim();

test.each([
  ['Asia/Tokyo', '2027-03-01T00:30+09:00'],
  ['America/Los_Angeles', '2027-03-01T23:30-08:00'],
])('D4: 1 March picked in %s at %s is saved and shown as 1 March', (zone, picked) => {
  expect(inZone(zone, `days.toDay(new Date('${picked}')), days.formatDay('2027-03-01')`)).toBe('2027-03-01 1 Mar 2027');
});

test('a time stays as typed in a zone whose clocks skip it', () => {
  expect(inZone('America/New_York', `days.formatTime('2027-03-14T02:30')`)).toMatch(/^0?2:30$/);
});

test('only real days and times are accepted', () => {
  expect(['2028-02-29', '2027-02-29', '0027-01-01', '2027-1-1', ''].filter(isDay)).toEqual(['2028-02-29']);
  expect(['2027-06-05T23:59', '2027-06-05T24:00', '2027-06-05', ''].filter(isDayTime)).toEqual(['2027-06-05T23:59']);
});
