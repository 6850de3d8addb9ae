import { SplineSans_400Regular } from '@expo-google-fonts/spline-sans/400Regular';
import { SplineSans_600SemiBold } from '@expo-google-fonts/spline-sans/600SemiBold';
import { SplineSans_700Bold } from '@expo-google-fonts/spline-sans/700Bold';
import { font } from './tokens';

export const FONT_FILES = {
  [font.regular]: SplineSans_400Regular,
  [font.medium]: SplineSans_600SemiBold,
  [font.bold]: SplineSans_700Bold,
};
