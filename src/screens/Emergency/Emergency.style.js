import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  closes: { borderBottomLeftRadius: '$borderRadius', borderBottomRightRadius: '$borderRadius' },
  entry: { backgroundColor: '$colorBorder', paddingHorizontal: '$spaceM', paddingVertical: '$spaceS' },
  filters: { paddingHorizontal: '$spaceM' },
  follows: { borderColor: '$colorBase', borderTopWidth: '$spaceXXS' },
  opens: { borderTopLeftRadius: '$borderRadius', borderTopRightRadius: '$borderRadius', marginTop: '$spaceS' },
  strip: { marginBottom: '-1 * $spaceS', marginHorizontal: '-1 * $spaceM', marginTop: '-1 * $spaceS' },
});

export { style };
