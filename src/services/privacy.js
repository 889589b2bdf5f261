import { randomUUID } from 'expo-crypto';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

// The system may take its picture before the app can draw a cover. On Android, only blocking screenshots blanks it.
// Android can replace the app's window, and the library does nothing for a key that it has seen.
const hideFromSwitcher = () =>
  Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync(randomUUID());

export { hideFromSwitcher };
