const darkTheme = {
  $colorBase: '#000000',
  $colorBorder: '#222222',
  $colorContent: '#FFFFFF',
  $colorContentLight: '#A3A3A3',
  $colorError: '#FF8A80',
  $colorLine: '#3A3A3A',
  $colorPlaceholder: '#8F8F8F',
  $colorVeil: 'rgba(0, 0, 0, 0.8)',
};

export { darkTheme };
