import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  actions: { gap: '$spaceS', paddingTop: '$spaceS' },
  drawing: { flexGrow: 1, height: 120, marginBottom: '$spaceM', maxHeight: 280 },
  story: { flexGrow: 1, gap: '$spaceS', justifyContent: 'flex-end' },
});

export { style };
