import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  detail: { maxWidth: '40%', textAlign: 'right' },
  setting: { alignItems: 'center', flexDirection: 'row', gap: '$spaceS + $spaceXS', paddingVertical: '$spaceS' },
});

export { style };
