import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  accent: { backgroundColor: '$colorAccent', borderColor: '$colorAccent' },
  card: { backgroundColor: '$colorBorder', borderRadius: '$borderRadius', gap: '$spaceS', padding: '$spaceM' },
  outlined: { backgroundColor: '$colorBase', borderColor: '$colorContent', borderWidth: '$borderWidth' },
});

export { style };
