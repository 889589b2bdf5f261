import { setStringAsync } from 'expo-clipboard';
import { AppState, Platform } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';

import { CLIPBOARD_MS } from './clipboard.constants';

// iOS suspends an app about 30 seconds after it leaves the screen, and its timers with it.
const BEFORE_SUSPENSION_MS = 25_000;

const ANDROID = Platform.OS === 'android';

let clearAt;
let timer;
let watcher;

const stop = () => {
  BackgroundTimer.clearTimeout(timer);
  if (ANDROID) BackgroundTimer.stop();
  watcher?.remove();
};

// Reading the clipboard first would make both systems warn the user, so it is emptied whatever it holds by then.
const clear = () => {
  stop();

  return setStringAsync('');
};

const schedule = (appState) => {
  const left = clearAt - Date.now();
  const suspends = !ANDROID && appState === 'background';

  BackgroundTimer.clearTimeout(timer);
  if (left <= 0) clear();
  else timer = BackgroundTimer.setTimeout(clear, suspends ? Math.min(left, BEFORE_SUSPENSION_MS) : left);
};

const copyBriefly = async (text) => {
  await setStringAsync(text);

  stop();
  // Without this wake lock, Android's timer stands still while the screen is off.
  if (ANDROID) BackgroundTimer.start();
  clearAt = Date.now() + CLIPBOARD_MS;
  watcher = AppState.addEventListener('change', schedule);
  schedule(AppState.currentState);
};

export { copyBriefly };
