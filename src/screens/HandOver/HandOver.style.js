import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  block: { gap: '$spaceS', marginBottom: '$spaceS' },
  extras: { paddingLeft: '$spaceXL' },
});

export { style };
