import { dequal } from 'dequal';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

const isMetered = async () => (await getNetworkStateAsync()).type === NetworkStateType.CELLULAR;

// Not isInternetReachable: a family's server can be on a network that has no internet.
const onConnected = (listener) => {
  let last;

  // Android repeats the state whenever the signal's strength changes.
  return addNetworkStateListener((state) => {
    if (state.isConnected && !dequal(state, last)) listener();
    last = state;
  });
};

export { isMetered, onConnected };
