import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';

import { font } from './tokens';

/** All from the app's own assets. Inter has ₱, − and ñ. */
export function loadFonts(): Promise<void> {
  return loadAsync({ [font.regular]: Inter_400Regular, [font.semibold]: Inter_600SemiBold, ...Feather.font });
}
