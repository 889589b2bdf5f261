import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  add: { gap: '$spaceS' },
  below: { marginTop: '$spaceS' },
  picture: { height: '100%', width: '100%' },
  thumbnail: {
    alignItems: 'center',
    backgroundColor: '$colorBorder',
    borderColor: '$colorLine',
    borderRadius: '$borderRadius',
    borderWidth: '$borderWidth',
    height: '$spaceXL * 2',
    justifyContent: 'center',
    overflow: 'hidden',
    width: '$spaceXL * 2',
  },
});

export { style };
