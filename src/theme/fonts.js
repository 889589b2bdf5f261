import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';

// The family names are the ones that nano-design asks for.
const FONTS = {
  'font-bold': Outfit_600SemiBold,
  'font-bold-secondary': Fraunces_700Bold,
  'font-default': Outfit_400Regular,
};

export { FONTS };
