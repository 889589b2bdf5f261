import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  accent: { backgroundColor: '$colorAccent' },
  button: {
    alignItems: 'center',
    borderRadius: '$pillRadius',
    flexDirection: 'row',
    gap: '$spaceS',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: '$target + $spaceS',
    paddingHorizontal: '$spaceL',
    paddingVertical: '$spaceS',
  },
  danger: { borderColor: '$colorError', borderWidth: '$borderWidth' },
  disabled: { backgroundColor: '$colorBorder' },
  flex: { flex: 1, paddingHorizontal: '$spaceM' },
  outlined: { borderColor: '$colorContent', borderWidth: '$borderWidth' },
  plain: { minHeight: '$target', paddingHorizontal: '$spaceS' },
  small: { minHeight: '$target', paddingHorizontal: '$spaceM' },
  solid: { backgroundColor: '$colorContent' },
  underlined: { textDecorationLine: 'underline' },
});

export { style };
