import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -12, marginTop: '-1 * $spaceXS' },
  banner: { flexDirection: 'row', gap: '$spaceS + $spaceXS' },
  body: { gap: '$spaceXS', justifyContent: 'center' },
  dismiss: { margin: -12 },
  link: { textDecorationLine: 'underline' },
});

export { style };
