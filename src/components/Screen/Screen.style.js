import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  after: { paddingTop: '$spaceM' },
  before: { paddingBottom: '$spaceS' },
  column: { alignSelf: 'center', maxWidth: '$columnWidth', paddingHorizontal: '$spaceM', width: '100%' },
  content: { flexGrow: 1, paddingBottom: '$spaceM' },
  footer: { gap: '$spaceS', paddingTop: '$spaceS' },
  heading: { gap: '$spaceXS' },
  screen: { backgroundColor: '$colorBase', flex: 1 },
  spaced: { gap: '$spaceM' },
});

export { style };
