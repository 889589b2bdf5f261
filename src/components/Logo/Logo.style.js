import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  logo: { alignSelf: 'center', height: '$spaceXL * 2', width: '$spaceXL * 2' },
});

export { style };
