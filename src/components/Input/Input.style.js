import { Platform } from 'react-native';
import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  input: {
    color: '$colorContent',
    fontFamily: 'font-default',
    fontSize: '$fontSizeBody',
    minHeight: '$target',
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: '$spaceS',
    width: '100%',
  },
  mono: { fontFamily: '$fontMono' },
  multiline: {
    minHeight: '$fontSizeBody * 5.5',
    textAlignVertical: 'top',
    // On a phone a long text scrolls inside its field, which then fits above the keyboard with its cursor.
    ...Platform.select({ default: { maxHeight: 190 }, web: { fieldSizing: 'content' } }),
  },
});

export { style };
