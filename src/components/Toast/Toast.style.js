import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  action: { justifyContent: 'center', paddingHorizontal: '$spaceM', pointerEvents: 'auto' },
  link: { textDecorationLine: 'underline' },
  place: {
    alignSelf: 'center',
    maxWidth: '$columnWidth',
    paddingHorizontal: '$spaceM',
    pointerEvents: 'box-none',
    position: 'absolute',
    width: '100%',
  },
  toast: { backgroundColor: '$colorContent', borderRadius: '$borderRadius', pointerEvents: 'box-none' },
  words: { gap: '$spaceS', padding: '$spaceS + $spaceXS', pointerEvents: 'none' },
});

export { style };
