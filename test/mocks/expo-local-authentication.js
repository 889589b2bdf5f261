jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => {
  const { phone } = require('../phone');

  const RESULTS = {
    accepts: { success: true },
    none: { success: false, error: 'not_enrolled' },
    refuses: { success: false, error: 'user_cancel' },
  };

  return {
    authenticateAsync: jest.fn(async () => RESULTS[phone.biometrics]),
    getEnrolledLevelAsync: async () => (phone.biometrics === 'none' ? 0 : 3),
    hasHardwareAsync: async () => true,
    isEnrolledAsync: async () => phone.biometrics !== 'none',
    supportedAuthenticationTypesAsync: async () => [1],
  };
});
