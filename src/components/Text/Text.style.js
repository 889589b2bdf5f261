import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  center: { textAlign: 'center' },
  mono: { fontFamily: '$fontMono' },
  selectable: { userSelect: 'text' },
  text: { flexShrink: 1 },
});

export { style };
