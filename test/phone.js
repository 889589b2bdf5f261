import { EventEmitter } from 'node:events';

// What the mocked native modules hold. It is global so that it outlives a restart of the app's modules.
globalThis.testPhone ??= {
  appState: 'active',
  // 'none', 'accepts' or 'refuses'.
  biometrics: 'none',
  databases: new Map(),
  diskFull: false,
  events: new EventEmitter().setMaxListeners(0),
  failingReads: 0,
  keychain: new Map(),
  network: 'WIFI',
};

const phone = globalThis.testPhone;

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

export { listen, networkState, phone, setAppState, setNetwork };
