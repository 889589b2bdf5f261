import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  section: { gap: '$spaceS', paddingTop: '$spaceS' },
});

export { style };
