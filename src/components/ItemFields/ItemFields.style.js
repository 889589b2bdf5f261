import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  line: { borderColor: '$colorLine', borderTopWidth: 1 },
});

export { style };
