import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  cell: {
    borderRadius: '$borderRadius',
    borderWidth: '$borderWidth',
    justifyContent: 'center',
    paddingVertical: '$spaceXS',
    width: '$fontSizeCaption * 5',
  },
  cells: { flexDirection: 'row', gap: '$spaceS' },
  edit: { backgroundColor: '$colorAccent', borderColor: '$colorAccent' },
  name: { flexBasis: '$fontSizeBody * 7', flexGrow: 1, flexShrink: 1 },
  none: { borderColor: '$colorContentLight', borderStyle: 'dashed' },
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: '$spaceS', paddingVertical: '$spaceXS' },
  view: { backgroundColor: '$colorBorder', borderColor: '$colorBorder' },
});

export { style };
