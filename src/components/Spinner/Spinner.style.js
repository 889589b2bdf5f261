import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  spinner: { padding: '$spaceM' },
});

export { style };
