import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

// The system may take its picture before the app can draw a cover. On Android, only blocking screenshots blanks it.
const hideFromSwitcher = () =>
  Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync();

export { hideFromSwitcher };
