import { useWindowDimensions } from 'react-native';

const useFontScale = () => useWindowDimensions().fontScale;

export { useFontScale };
