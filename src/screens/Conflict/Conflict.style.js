import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  choice: { alignItems: 'center', flexDirection: 'row', gap: '$spaceS', minHeight: '$target' },
  chosen: { borderColor: '$colorContent' },
  pair: { gap: '$spaceS' },
  side: { borderColor: '$colorBorder', borderWidth: '$borderWidth * 2', gap: 0, paddingVertical: '$spaceXS' },
  value: { paddingBottom: '$spaceS' },
});

export { style };
