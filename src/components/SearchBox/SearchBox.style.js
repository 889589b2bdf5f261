import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  box: {
    backgroundColor: '$colorBorder',
    borderRadius: '$borderRadius',
    gap: '$spaceS',
    padding: '$spaceXS',
    paddingLeft: '$spaceM',
  },
});

export { style };
