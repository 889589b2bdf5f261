import { EventEmitter } from 'node:events';

// `biometrics` is 'none', 'accepts' or 'refuses'.
const CONDITIONS = { appState: 'active', biometrics: 'none', diskFull: false, failingReads: 0, network: 'WIFI' };

// What the mocked native modules hold. It is global so that it outlives a restart of the app's modules.
globalThis.testPhone ??= {
  ...CONDITIONS,
  databases: new Map(),
  events: new EventEmitter().setMaxListeners(0),
  keychain: new Map(),
};

const phone = globalThis.testPhone;

const resetPhone = () => Object.assign(phone, CONDITIONS);

const networkState = () => {
  const isConnected = phone.network !== 'NONE';

  return { type: phone.network, isConnected, isInternetReachable: isConnected };
};

// 'WIFI', 'CELLULAR' or 'NONE'.
const setNetwork = (type) => {
  phone.network = type;
  phone.events.emit('onNetworkStateChanged', networkState());
};

// 'active', 'inactive' or 'background'.
const setAppState = (state) => {
  phone.appState = state;
  phone.events.emit('app:change', state);
};

const listen = (event, listener) => {
  phone.events.on(event, listener);

  return { remove: () => phone.events.off(event, listener) };
};

// What iOS presents while a sheet is still closing goes down with it, and never answers. Here it fails instead.
const present = () => {
  if (Date.now() < phone.closingUntil) throw new Error('Presented over a sheet that is closing');
};

export { listen, networkState, phone, present, resetPhone, setAppState, setNetwork };
