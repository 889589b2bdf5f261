import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  body: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: '$spaceS + $spaceXS', paddingVertical: '$spaceS' },
  detail: { maxWidth: '40%', textAlign: 'right' },
  row: { gap: '$spaceXS' },
  top: { alignItems: 'flex-start' },
  words: { justifyContent: 'center', minHeight: '$target' },
});

export { style };
