import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  root: { backgroundColor: '$colorBase', flex: 1 },
  sheet: { backgroundColor: 'transparent' },
  tabBar: { borderTopColor: '$colorBorder', elevation: 0 },
  tabIcon: {
    alignItems: 'center',
    borderRadius: '$pillRadius',
    height: '$spaceXL',
    justifyContent: 'center',
    width: 56,
  },
  tabIconOn: { backgroundColor: '$colorAccent' },
  tabIconSlot: { height: '$spaceXL', width: 56 },
  tabLabel: { fontFamily: 'font-bold', fontSize: '$fontSizeTab', fontWeight: '400', lineHeight: '$fontSizeTab * 1.3' },
});

export { style };
