import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  masked: { alignItems: 'center', flexDirection: 'row', gap: '$spaceS' },
});

export { style };
