import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  choice: { flexGrow: 0, gap: '$spaceXL' },
});

export { style };
