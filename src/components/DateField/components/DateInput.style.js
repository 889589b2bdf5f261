import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  dark: { colorScheme: 'dark' },
  input: {
    backgroundColor: 'transparent',
    borderWidth: 0,
    color: '$colorContent',
    fontFamily: 'font-default',
    fontSize: '$fontSizeBody',
    minHeight: '$target',
    outlineStyle: 'none',
    padding: 0,
    width: '100%',
  },
});

export { style };
