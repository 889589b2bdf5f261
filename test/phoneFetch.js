import { node } from './outsideJest';
import { phone } from './phone';

const phoneFetch = async (url, options) => {
  if (phone.network === 'NONE') throw new Error('fetch failed: The Internet connection appears to be offline.');

  const connection = new AbortController();
  const cut = ({ isConnected }) => isConnected || connection.abort();
  const signal = node.AbortSignal.any([connection.signal, options?.signal].filter(Boolean));

  phone.events.on('onNetworkStateChanged', cut);
  try {
    return await node.fetch(String(url), { ...options, signal });
  } finally {
    phone.events.off('onNetworkStateChanged', cut);
  }
};

export { phoneFetch };
