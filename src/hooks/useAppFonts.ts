import Ionicons from '@expo/vector-icons/Ionicons';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from '../styles/tokens';

const FONT_SOURCES = {
  [FONT_FAMILIES.medium]: Montserrat_500Medium,
  [FONT_FAMILIES.semibold]: Montserrat_600SemiBold,
  [FONT_FAMILIES.bold]: Montserrat_700Bold,
  ...Ionicons.font,
};

/** Returns true once loading has settled. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
