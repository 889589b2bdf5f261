import { WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import { phone } from '../../../test/phone';
import { database } from '../database';
import { keystore } from '../keystore';

afterEach(() => (phone.diskFull = false));

test('the database keeps text, large numbers, null and bytes, and commits durably', async () => {
  const row = { text: '0042 水', number: 1_800_000_000_000, empty: null, bytes: Uint8Array.of(0, 255, 0) };
  await database.exec('CREATE TABLE things (text, number, empty, bytes)');

  expect(await database.all('SELECT * FROM things')).toEqual([]);

  await database.run('INSERT INTO things VALUES (?, ?, ?, ?)', Object.values(row));

  expect(await database.all('SELECT * FROM things')).toEqual([row]);
  expect(await database.all('PRAGMA synchronous')).toEqual([{ synchronous: 2 }]);
  expect(await database.all('PRAGMA secure_delete')).toEqual([{ secure_delete: 1 }]);

  phone.diskFull = true;
  await expect(database.run('INSERT INTO things (text) VALUES (?)', ['more'])).rejects.toMatchObject({
    reason: 'disk-full',
  });
});

test('keys stay on this device, and a new fingerprint cannot destroy them', async () => {
  await keystore.write('seed', 'words');

  expect(await keystore.read('seed')).toBe('words');
  expect(phone.keychain.get('seed').options).toEqual({ keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });

  await keystore.remove('seed');

  expect(await keystore.read('seed')).toBeNull();
});
