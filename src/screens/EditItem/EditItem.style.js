import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  choice: { alignItems: 'flex-end', flexDirection: 'row' },
  menu: { marginRight: '-1 * $spaceS', paddingBottom: '$spaceS + $spaceXS' },
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: '$spaceS', paddingBottom: '$spaceS + $spaceXS' },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: '$spaceS' },
});

export { style };
