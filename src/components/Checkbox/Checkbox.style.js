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
  checked: { backgroundColor: '$colorContent' },
});

export { style };
