jest.mock('../../node_modules/expo-screen-capture/build/ExpoScreenCapture', () => {
  const { Platform } = require('react-native');

  const { phone } = require('../phone');

  const set = (name, value) => async () => {
    phone[name] = value;
  };

  return {
    allowScreenCapture: set('screenProtected', false),
    preventScreenCapture: set('screenProtected', true),
    ...Platform.select({
      ios: {
        disableAppSwitcherProtection: set('switcherProtected', false),
        enableAppSwitcherProtection: set('switcherProtected', true),
      },
    }),
  };
});
