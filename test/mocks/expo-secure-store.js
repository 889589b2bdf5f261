jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const { phone } = require('../phone');

  return {
    WHEN_UNLOCKED: 5,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getValueWithKeyAsync: async (key) => phone.keychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => {
      if (Buffer.byteLength(value) > 2048) throw new Error('Some systems refuse a value over 2048 bytes');

      phone.keychain.set(key, { value, options });
    },
    deleteValueWithKeyAsync: async (key) => {
      phone.keychain.delete(key);
    },
  };
});
