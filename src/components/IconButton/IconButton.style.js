import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  accent: { backgroundColor: '$colorAccent' },
  button: {
    alignItems: 'center',
    borderRadius: '$pillRadius',
    height: '$target',
    justifyContent: 'center',
    width: '$target',
  },
  disabled: { opacity: 0.3 },
  solid: { backgroundColor: '$colorContent' },
});

export { style };
