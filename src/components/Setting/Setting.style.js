import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  setting: { alignItems: 'center', flexDirection: 'row', gap: '$spaceS + $spaceXS', paddingVertical: '$spaceS' },
});

export { style };
