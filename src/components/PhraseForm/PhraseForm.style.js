import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  phrase: { minHeight: '$fontSizeBody * 9' },
});

export { style };
