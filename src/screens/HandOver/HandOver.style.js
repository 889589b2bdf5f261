import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  block: { gap: '$spaceS', marginTop: '$spaceS' },
  extras: { paddingLeft: '$spaceXL' },
});

export { style };
