import { Platform } from 'react-native';
import StyleSheet from 'react-native-extended-stylesheet';

const style = StyleSheet.create({
  after: { paddingTop: '$spaceM' },
  before: { paddingBottom: '$spaceS' },
  column: { alignSelf: 'center', maxWidth: '$columnWidth', paddingHorizontal: '$spaceM', width: '100%' },
  content: { flexGrow: 1, paddingBottom: '$spaceM' },
  footer: {
    borderColor: '$colorBorder',
    borderTopWidth: '$borderWidth',
    gap: '$spaceS',
    paddingTop: '$spaceS + $spaceXS',
  },
  heading: { gap: '$spaceXS' },
  hugging: { flexBasis: 'auto', flexGrow: 0 },
  screen: { backgroundColor: '$colorBase', flex: 1 },
  // Without it, a browser would scroll a focused control to beneath the header.
  scroll: Platform.select({ default: {}, web: { scrollPaddingTop: '$headerHeight + $spaceXL' } }),
  sectionEnd: { height: '$spaceS + $spaceXS' },
  spaced: { gap: '$spaceM' },
});

export { style };
