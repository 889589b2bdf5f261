import StyleSheet from 'react-native-extended-stylesheet';

const toneOf = ({ error, inverse, muted, onAccent }) => {
  if (onAccent) return StyleSheet.value('$colorOnAccent');
  if (inverse) return 'base';
  if (error) return 'error';

  return muted ? 'contentLight' : 'content';
};

export { toneOf };
