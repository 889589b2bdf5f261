import { Platform } from 'react-native';
import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  cover: { justifyContent: 'center' },
  // On a phone, `display: none` would take the native screens down, and their scroll positions with them.
  hidden: Platform.select({ default: { opacity: 0, pointerEvents: 'none' }, web: { display: 'none' } }),
  middle: { flexGrow: 1, justifyContent: 'center', paddingBottom: '$headerHeight' },
  overlay: { backgroundColor: '$colorBase', bottom: 0, left: 0, position: 'absolute', right: 0, top: 0 },
});

export { style };
