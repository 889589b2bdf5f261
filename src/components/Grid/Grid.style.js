import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  cell: { padding: '$spaceXS' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: '-1 * $spaceXS' },
});

export { style };
