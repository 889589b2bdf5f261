import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  empty: { alignItems: 'center', gap: '$spaceM', paddingVertical: '$spaceL' },
  words: { alignSelf: 'stretch', gap: '$spaceS' },
});

export { style };
