import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  tile: { flexGrow: 1, gap: '$spaceS + $spaceXS' },
  title: { lineHeight: '$fontSizeBody * 1.2', marginBottom: '$spaceXXS' },
});

export { style };
