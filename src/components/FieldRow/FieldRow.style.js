import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  note: { paddingBottom: '$spaceS' },
  row: { paddingBottom: '$spaceXXS', paddingTop: '$spaceS + $spaceXXS' },
});

export { style };
