import { Platform } from 'react-native';

import { node } from './outsideJest';
import { phone } from './phone';

// Expo's fetch on Android waits for ever for the body of a request that was cancelled after its answer had arrived.
const handOver = (response, signal) => {
  phone.events.emit('fetch:arrived', response.url);
  if (Platform.OS === 'android' && signal?.aborted) response.json = () => new Promise(() => {});

  return response;
};

const phoneFetch = async (url, options) => {
  if (phone.network === 'NONE') throw new Error('fetch failed: The Internet connection appears to be offline.');

  const connection = new AbortController();
  const cut = ({ isConnected }) => isConnected || connection.abort();
  const signal = node.AbortSignal.any([connection.signal, options?.signal].filter(Boolean));

  phone.events.on('onNetworkStateChanged', cut);
  try {
    return handOver(await node.fetch(String(url), { ...options, signal }), options?.signal);
  } finally {
    phone.events.off('onNetworkStateChanged', cut);
  }
};

export { phoneFetch };
