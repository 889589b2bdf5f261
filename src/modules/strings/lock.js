import { common } from './common.js';

const span = (seconds) =>
  seconds < 60 ? common.count(seconds, 'second') : common.count(Math.ceil(seconds / 60), 'minute');

const lock = {
  after: 'Lock after',
  changePin: 'Change PIN',
  deviceCaption: 'With this device’s face, fingerprint or passcode',
  forgot: 'Use my recovery phrase',
  locked: 'Your vault is locked',
  lockNow: 'Lock now',
  minutes: (minutes) => `${minutes} min`,
  newPin: 'New PIN',
  notUnlocked: 'Not unlocked. Try again, or use your recovery phrase.',
  offer: {
    action: 'Set a PIN',
    text: 'Without a lock, anyone who uses this device can read it.',
    title: 'Lock your vault',
  },
  pin: 'PIN',
  pinCaption: 'With a PIN',
  pinFormat: 'Use 4 to 12 digits.',
  pinMismatch: 'The two PINs are not the same.',
  pinSet: 'PIN set',
  pinText: 'If you forget it, your recovery phrase is the only way back in.',
  pinTitle: 'Choose a PIN',
  prompt: 'Unlock your vault',
  repeatPin: 'Repeat the PIN',
  savePin: 'Save PIN',
  section: 'Security',
  title: 'App lock',
  unlock: 'Unlock',
  wait: (seconds) => `Too many wrong PINs. Try again in ${span(seconds)}.`,
  wrongPin: 'That is not your PIN.',
};

export { lock };
