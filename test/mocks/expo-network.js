jest.mock('expo-network/build/ExpoNetwork', () => {
  const { listen, networkState } = require('../phone');

  return { addListener: listen, getNetworkStateAsync: async () => networkState() };
});
