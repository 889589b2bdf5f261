import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  tile: { flexBasis: '52 * $fontScale', flexGrow: 1, gap: '$spaceXS', padding: '$spaceS + $spaceXXS' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: '$spaceS' },
});

export { style };
