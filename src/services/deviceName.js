import { Platform } from 'react-native';

const deviceName = Platform.select({
  android: Platform.constants.Model,
  ios: Platform.isPad ? 'iPad' : 'iPhone',
});

export { deviceName };
