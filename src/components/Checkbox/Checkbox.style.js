import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderColor: '$colorContent',
    borderRadius: '$spaceXS + $spaceXXS',
    borderWidth: 1.5,
    height: '$iconSize + $spaceXXS',
    justifyContent: 'center',
    width: '$iconSize + $spaceXXS',
  },
  checkbox: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: '$spaceS + $spaceXS',
    paddingVertical: '$spaceS + $spaceXXS',
  },
  checked: { backgroundColor: '$colorContent' },
  disabled: { opacity: 0.4 },
  struck: { textDecorationLine: 'line-through' },
});

export { style };
