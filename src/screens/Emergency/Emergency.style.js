import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  closes: { borderBottomLeftRadius: '$borderRadius', borderBottomRightRadius: '$borderRadius' },
  entry: { backgroundColor: '$colorBorder', paddingHorizontal: '$spaceM', paddingVertical: '$spaceS' },
  follows: { borderColor: '$colorBase', borderTopWidth: '$spaceXXS' },
  opens: { borderTopLeftRadius: '$borderRadius', borderTopRightRadius: '$borderRadius', marginTop: '$spaceS' },
});

export { style };
