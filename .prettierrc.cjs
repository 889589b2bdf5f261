module.exports = {
  arrowParens: 'always',
  semi: true,
  singleQuote: true,
  printWidth: 120,
  proseWrap: 'preserve',
  tabWidth: 2,
  trailingComma: 'all',
  useTabs: false,
};
