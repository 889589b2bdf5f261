import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  close: { alignSelf: 'center' },
  content: { gap: '$spaceM', paddingHorizontal: '$spaceM' },
  footer: { gap: '$spaceS', paddingHorizontal: '$spaceM', paddingTop: '$spaceM' },
  outside: { flexGrow: 1 },
  scroll: { flexGrow: 0 },
  sheet: {
    alignSelf: 'center',
    backgroundColor: '$colorBase',
    borderBottomWidth: 0,
    borderColor: '$colorLine',
    borderTopLeftRadius: '$spaceM',
    borderTopRightRadius: '$spaceM',
    borderWidth: '$borderWidth',
    flexShrink: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
    maxWidth: '$columnWidth',
    width: '100%',
  },
  veil: { backgroundColor: '$colorVeil', flex: 1 },
});

export { style };
