import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  thumb: { backgroundColor: '$colorContentLight', borderRadius: '$pillRadius', height: 20, width: 20 },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: '$colorBase' },
  track: {
    borderColor: '$colorContentLight',
    borderRadius: '$pillRadius',
    borderWidth: '$borderWidth',
    padding: '$spaceXS',
    width: 50,
  },
  trackOn: { backgroundColor: '$colorContent', borderColor: '$colorContent' },
});

export { style };
