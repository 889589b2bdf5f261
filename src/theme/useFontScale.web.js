const BROWSER_DEFAULT = 16;

// react-native-web always reports 1. A browser's text size setting shows in the root element.
const useFontScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT;

export { useFontScale };
