import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  facts: { paddingVertical: '$spaceXS' },
});

export { style };
