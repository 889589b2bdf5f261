import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  position: { flexShrink: 0, minWidth: '$fontSizeTiny * 1.25', textAlign: 'right' },
  word: { gap: '$fontSizeTiny * 0.5' },
  words: { paddingHorizontal: '$spaceS + $spaceXS' },
});

export { style };
