import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  touch: { minHeight: '$target', minWidth: '$target' },
});

export { style };
