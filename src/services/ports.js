import { cipher } from './cipher';
import { database } from './database';
import { deviceName } from './deviceName';
import { files } from './files';
import { keystore } from './keystore';
import { isMetered } from './network';

// Browsers refuse fetch and the timers when they are called as another object's methods.
const ports = {
  cipher,
  clock: {
    now: () => Date.now(),
    setTimeout: (callback, ms) => setTimeout(callback, ms),
    clearTimeout: (timer) => clearTimeout(timer),
  },
  database,
  deviceName,
  fetch: (url, options) => fetch(url, options),
  files,
  isMetered,
  keystore,
};

export { ports };
