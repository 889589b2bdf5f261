import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  picked: { alignItems: 'center', flexDirection: 'row', gap: '$spaceS', justifyContent: 'space-between' },
});

export { style };
