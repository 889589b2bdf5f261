import PropTypes from 'prop-types';
import React, { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import StyleSheet from 'react-native-extended-stylesheet';

import { commonTheme } from './common.theme';
import { darkTheme } from './dark.theme';
import { lightTheme } from './light.theme';
import { useFontScale } from './useFontScale';

const LARGE_TEXT = 1.4;
const WIDE = 768;

const ThemeContext = createContext({ dark: false, fontScale: 1, largeText: false, wide: false });

const ThemeProvider = ({ children }) => {
  const dark = useColorScheme() === 'dark';
  const fontScale = useFontScale();
  const wide = useWindowDimensions().width >= WIDE;

  // Style sheets change in place, so they are built before the children render. `$theme` is their cache key.
  const theme = useMemo(() => {
    StyleSheet.build({
      ...commonTheme(fontScale),
      ...(dark ? darkTheme : lightTheme),
      $theme: `${dark ? 'dark' : 'light'}_${Math.round(fontScale * 100)}`,
    });

    return { dark, fontScale, largeText: fontScale > LARGE_TEXT, wide };
  }, [dark, fontScale, wide]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

ThemeProvider.propTypes = { children: PropTypes.node };

const useTheme = () => useContext(ThemeContext);

export { ThemeProvider, useTheme };
