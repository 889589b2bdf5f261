import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  paper: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: '$colorPaper',
    borderRadius: '$borderRadius',
    height: 272,
    justifyContent: 'center',
    width: 272,
  },
});

export { style };
