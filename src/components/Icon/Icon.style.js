import StyleSheet from 'react-native-extended-stylesheet';

const square = (size) => ({ flexShrink: 0, fontSize: size, height: size, lineHeight: size, width: size });

const style = StyleSheet.create({
  large: square('$iconSize * 1.5'),
  regular: square('$iconSize'),
  small: square('$iconSize * 0.75'),
});

export { style };
