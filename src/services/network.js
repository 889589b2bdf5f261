import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

const isMetered = async () => (await getNetworkStateAsync()).type === NetworkStateType.CELLULAR;

// Not isInternetReachable: a family's server can be on a network that has no internet.
const onConnected = (listener) => addNetworkStateListener(({ isConnected }) => isConnected && listener());

export { isMetered, onConnected };
