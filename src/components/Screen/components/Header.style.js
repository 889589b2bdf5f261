import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    gap: '$spaceXS',
    height: '$headerHeight',
    maxWidth: '$columnWidth',
    paddingHorizontal: '$spaceM',
    width: '100%',
  },
  header: { left: 0, position: 'absolute', right: 0, top: 0, zIndex: 1 },
  long: { fontSize: '$fontSizeTitle * 0.75', lineHeight: '$fontSizeTitle * 0.92' },
  small: { marginLeft: '$spaceS' },
  veil: { backgroundColor: '$colorVeil' },
});

export { style };
