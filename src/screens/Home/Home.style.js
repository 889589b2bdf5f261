import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  match: { backgroundColor: '$colorAccent' },
});

export { style };
