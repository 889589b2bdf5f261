import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  middle: { justifyContent: 'center' },
});

export { style };
