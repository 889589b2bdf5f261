import { DefaultTheme } from '@satoshi-ltd/nano-design';
import { Platform } from 'react-native';

const LARGE_SCALE_LIMIT = 1.5;

// nano-design's Text ignores the system's text size, so the size tokens carry it.
const commonTheme = (fontScale) => {
  const largeScale = Math.min(fontScale, LARGE_SCALE_LIMIT);

  return {
    ...DefaultTheme,

    $colorAccent: '#FEF984',
    $colorOnAccent: '#000000',
    $colorPaper: '#FFFFFF',

    $fontScale: fontScale,
    $fontSizeTitle: 26 * largeScale,
    $fontSizeSubtitle: Math.max(20 * largeScale, 17 * fontScale),
    $fontSizeBody: 17 * fontScale,
    $fontSizeCaption: 14 * fontScale,
    $fontSizeTiny: 13 * fontScale,
    $fontSizeTab: 13 * Math.min(fontScale, 1.15),
    $fontMono: Platform.select({ android: 'monospace', ios: 'Menlo', web: 'ui-monospace, Menlo, Consolas, monospace' }),
    // Each weight is a font file of its own. Asking for bold on top makes Android fall back to the system's font.
    $fontWeightBold: '400',
    $fontWeightBoldSecondary: '400',
    $lineHeightBodyRatio: 1.35,

    $borderWidth: 1,
    $columnWidth: 600,
    $headerHeight: 60,
    $iconSize: 22 * largeScale,
    $pillRadius: 28,
    $target: 44,
  };
};

export { commonTheme };
