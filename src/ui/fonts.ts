import Ionicons from '@expo/vector-icons/Ionicons';
import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_500Medium } from '@expo-google-fonts/instrument-sans/500Medium';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { useFonts } from 'expo-font';

import { FONTS } from './tokens';

/** Also true when loading failed, since the system font is better than no app. */
export function useAreFontsReady(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: InstrumentSans_400Regular,
    [FONTS.medium]: InstrumentSans_500Medium,
    [FONTS.semiBold]: InstrumentSans_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
