import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

/** A phone must have a font before it draws with it. A browser draws again when one arrives. */
export async function loadFonts(): Promise<void> {
  const fonts = {
    Montserrat_500Medium,
    Montserrat_600SemiBold,
    Montserrat_700Bold,
    ...Ionicons.font,
  };
  const loading = Promise.allSettled([loadAsync(fonts)]);
  if (Platform.OS !== 'web') await loading;
}
