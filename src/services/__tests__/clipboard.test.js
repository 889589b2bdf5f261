import { getStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import { phone, setAppState } from '../../../test/phone';
import { copyBriefly } from '../clipboard';

const after = async (seconds) => {
  await jest.advanceTimersByTimeAsync(seconds * 1000);

  return getStringAsync();
};

beforeEach(() => {
  jest.useFakeTimers();
  setAppState('active');
});

afterEach(() => jest.useRealTimers());

test('the clipboard clears 60 seconds after the last copy', async () => {
  await copyBriefly('first');
  await after(30);
  await copyBriefly('second');

  expect(await after(59)).toBe('second');
  expect(await after(1)).toBe('');
});

test('in the background it clears at 60 seconds, or on iOS before the app is suspended', async () => {
  await copyBriefly('secret');
  setAppState('background');

  expect(await after(24)).toBe('secret');
  expect(await after(1)).toBe(Platform.OS === 'ios' ? '' : 'secret');
  expect(Boolean(phone.wakeLock)).toBe(Platform.OS === 'android');
  expect(await after(35)).toBe('');
  expect(phone.wakeLock).toBeFalsy();
});

test('coming back early leaves the rest of the minute', async () => {
  await copyBriefly('secret');
  setAppState('background');
  await after(10);
  setAppState('active');

  expect(await after(49)).toBe('secret');
  expect(await after(1)).toBe('');
});

test('V9: after 90 seconds in which no timer ran, the clipboard is clear on return', async () => {
  await copyBriefly('secret');
  setAppState('background');
  jest.setSystemTime(Date.now() + 90_000);
  setAppState('active');

  expect(await getStringAsync()).toBe('');
});
