const lightTheme = {
  $colorBase: '#FFFEFE',
  $colorBorder: '#F0F0F0',
  $colorContent: '#000000',
  $colorContentLight: '#555555',
  $colorError: '#B3261E',
  $colorLine: '#D9D9D9',
  $colorPlaceholder: '#6B6B6B',
  $colorVeil: 'rgba(255, 254, 254, 0.8)',
};

export { lightTheme };
