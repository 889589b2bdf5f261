export * from './fonts';
export * from './navigationTheme';
export * from './ThemeProvider';
