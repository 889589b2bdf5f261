import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  centred: { justifyContent: 'center' },
  close: { alignSelf: 'center' },
  content: { gap: '$spaceM', paddingHorizontal: '$spaceM' },
  cross: { alignSelf: 'flex-end', marginRight: '$spaceXS' },
  floating: {
    borderBottomLeftRadius: '$spaceM',
    borderBottomRightRadius: '$spaceM',
    borderBottomWidth: '$borderWidth',
    borderColor: '$colorContentLight',
    marginBottom: '$spaceL',
    maxWidth: '$columnWidth * 0.8',
  },
  footer: { gap: '$spaceS', paddingHorizontal: '$spaceM', paddingTop: '$spaceM' },
  outside: { bottom: 0, left: 0, position: 'absolute', right: 0, top: 0 },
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
  veil: { backgroundColor: '$colorVeil', flex: 1, justifyContent: 'flex-end' },
});

export { style };
