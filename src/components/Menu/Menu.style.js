import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: '$spaceS + $spaceXS',
    minHeight: '$target + $spaceS',
    paddingVertical: '$spaceXS',
  },
});

export { style };
