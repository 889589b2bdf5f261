import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  box: {
    backgroundColor: '$colorBorder',
    borderColor: '$colorBorder',
    borderRadius: '$borderRadius',
    borderWidth: '$borderWidth',
    gap: '$spaceS',
    padding: '$spaceXS',
    paddingLeft: '$spaceM',
  },
  focused: { borderColor: '$colorContent' },
});

export { style };
