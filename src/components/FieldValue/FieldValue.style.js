import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  cell: {
    alignItems: 'center',
    backgroundColor: '$colorBorder',
    borderRadius: '$borderRadius',
    flexGrow: 1,
    paddingVertical: '$spaceXS',
  },
  character: { fontSize: '$fontSizeTitle * 1.6', lineHeight: '$fontSizeTitle * 2' },
  digit: { backgroundColor: '$colorAccent' },
  field: { alignItems: 'flex-start', gap: '$spaceXS', paddingVertical: '$spaceS + $spaceXXS' },
  line: { alignItems: 'flex-start', flexDirection: 'row', gap: '$spaceS' },
  lines: { gap: '$spaceXS', paddingTop: '$spaceXXS' },
  marker: { minWidth: '$fontSizeBody' },
  revealed: { justifyContent: 'center' },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: '$spaceS' },
});

export { style };
