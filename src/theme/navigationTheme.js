import { DefaultTheme } from '@react-navigation/native';
import StyleSheet from 'react-native-extended-stylesheet';

const navigationTheme = (dark) => ({
  ...DefaultTheme,
  dark,
  colors: {
    background: StyleSheet.value('$colorBase'),
    border: StyleSheet.value('$colorBorder'),
    card: StyleSheet.value('$colorBase'),
    notification: StyleSheet.value('$colorAccent'),
    primary: StyleSheet.value('$colorContent'),
    text: StyleSheet.value('$colorContent'),
  },
});

export { navigationTheme };
