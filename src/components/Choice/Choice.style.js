import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  checked: { backgroundColor: '$colorContent' },
  labelled: { paddingTop: '$spaceS' },
  option: {
    backgroundColor: '$colorBorder',
    borderRadius: '$pillRadius',
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: '$spaceM',
    paddingVertical: '$spaceS',
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: '$spaceS', paddingBottom: '$spaceS + $spaceXXS' },
});

export { style };
