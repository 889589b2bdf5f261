import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  fields: { paddingRight: '$spaceS', paddingVertical: '$spaceXS' },
});

export { style };
