import { render } from '@testing-library/react-native';
import React from 'react';
import { StyleSheet } from 'react-native';
import NATIVE_STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

import { readdirSync } from 'node:fs';

import { ThemeProvider } from '../theme';

// CSS for printed pages, for the viewer's web view and for the browser's date field.
const NOT_NATIVE = /modules.pages|Viewer.dom|DateInput/;

const KEYWORDS = {
  display: ['flex', 'none', 'contents'],
  outlineStyle: ['solid', 'dotted', 'dashed'],
  overflow: ['visible', 'hidden', 'scroll'],
  position: ['absolute', 'relative', 'static'],
};

const isNative = (name, value) =>
  name in NATIVE_STYLES &&
  !Number.isNaN(value) &&
  !/\d(px|r?em|v[hw])|calc\(|\$/.test(value) &&
  (KEYWORDS[name]?.includes(value) ?? true);

test('no style sheet holds what only a browser understands', () => {
  const files = readdirSync('src', { recursive: true }).filter(
    (file) => file.endsWith('.style.js') && !NOT_NATIVE.test(file),
  );
  const sheets = files.map((file) => [file, require(`../${file}`).style]);
  render(<ThemeProvider />);

  const rules = sheets.flatMap(([file, sheet]) =>
    Object.values(sheet).flatMap((style) => Object.entries(StyleSheet.flatten(style)).map((rule) => [file, ...rule])),
  );

  expect(rules.length).toBeGreaterThan(files.length);
  expect(rules.filter(([, name, value]) => !isNative(name, value))).toEqual([]);
});
