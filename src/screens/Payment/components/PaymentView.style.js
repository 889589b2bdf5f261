import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  fact: { paddingVertical: '$spaceS' },
});

export { style };
