import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  status: { alignItems: 'center', flexDirection: 'row', gap: '$spaceS', marginVertical: '$spaceS * -1' },
});

export { style };
