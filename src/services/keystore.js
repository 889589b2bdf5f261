import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

// Not tied to biometrics, since enrolling a new fingerprint would then destroy the keys.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const keystore = {
  read: (name) => getItemAsync(name, OPTIONS),
  write: (name, text) => setItemAsync(name, text, OPTIONS),
  remove: (name) => deleteItemAsync(name, OPTIONS),
};

export { keystore };
