import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  card: {
    borderColor: '$colorContent',
    borderRadius: '$borderRadius',
    borderWidth: '$borderWidth',
    paddingHorizontal: '$spaceM',
    paddingVertical: '$spaceXXS',
  },
  line: { borderColor: '$colorLine', borderTopWidth: '$borderWidth' },
});

export { style };
