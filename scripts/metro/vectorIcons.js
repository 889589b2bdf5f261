// Metro resolves @expo/vector-icons to this file, because the package's own index bundles all 19 of its fonts.
export { default as MaterialCommunityIcons } from '@expo/vector-icons/MaterialCommunityIcons';
