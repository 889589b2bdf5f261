import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  checkable: { alignItems: 'center', flexDirection: 'row', gap: '$spaceS + $spaceXS', paddingVertical: '$spaceS' },
  disabled: { opacity: 0.4 },
  struck: { textDecorationLine: 'line-through' },
});

export { style };
