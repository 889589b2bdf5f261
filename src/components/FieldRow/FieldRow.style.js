import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  // A bar on the card's edge marks the row that is being typed in.
  focus: {
    backgroundColor: '$colorContent',
    borderBottomRightRadius: '$spaceXS',
    borderTopRightRadius: '$spaceXS',
    bottom: '$spaceS',
    left: '-1 * $spaceM',
    position: 'absolute',
    top: '$spaceS',
    width: '$spaceXS',
  },
  note: { paddingBottom: '$spaceS' },
  row: { paddingBottom: '$spaceXXS', paddingTop: '$spaceS + $spaceXXS' },
  tools: { alignSelf: 'flex-start', marginRight: '-1 * $spaceS' },
});

export { style };
