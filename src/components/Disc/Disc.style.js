import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  accent: { backgroundColor: '$colorAccent' },
  disc: {
    alignItems: 'center',
    backgroundColor: '$colorBorder',
    borderRadius: '$spaceXXL',
    height: '$target',
    justifyContent: 'center',
    width: '$target',
  },
  large: { height: '$spaceXXL * 2', width: '$spaceXXL * 2' },
  square: { borderRadius: '$borderRadius', height: '$spaceXXL', width: '$spaceXXL' },
});

export { style };
