import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  centred: { flex: 1, gap: '$spaceS', justifyContent: 'center' },
  overlay: { bottom: 0, justifyContent: 'center', left: 0, position: 'absolute', right: 0, top: 0 },
  stage: { backgroundColor: '$colorBorder', flex: 1, marginHorizontal: '$spaceM * -1', overflow: 'hidden' },
});

export { style };
