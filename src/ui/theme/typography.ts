import { Amiri_700Bold } from '@expo-google-fonts/amiri/700Bold';
import { IBMPlexSansArabic_300Light } from '@expo-google-fonts/ibm-plex-sans-arabic/300Light';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';

// Each weight is its own family, since Android ignores `fontWeight` for a font loaded at run time.
export const FONT_FAMILIES = {
  light: 'PlexLight',
  regular: 'PlexRegular',
  medium: 'PlexMedium',
  semibold: 'PlexSemiBold',
  serif: 'AmiriBold',
} as const;

export const FONT_ASSETS = {
  [FONT_FAMILIES.light]: IBMPlexSansArabic_300Light,
  [FONT_FAMILIES.regular]: IBMPlexSansArabic_400Regular,
  [FONT_FAMILIES.medium]: IBMPlexSansArabic_500Medium,
  [FONT_FAMILIES.semibold]: IBMPlexSansArabic_600SemiBold,
  [FONT_FAMILIES.serif]: Amiri_700Bold,
};

export type FontName = keyof typeof FONT_FAMILIES;

interface TypeStyle {
  fontSize: number;
  font: FontName;
  /** The largest multiplier of the system's text size that applies. */
  maxFontScale: number;
}

export const TYPE_SCALE = {
  display: { fontSize: 58, font: 'light', maxFontScale: 1.2 },
  title: { fontSize: 28, font: 'semibold', maxFontScale: 1.4 },
  headline: { fontSize: 20, font: 'semibold', maxFontScale: 1.7 },
  bodyLarge: { fontSize: 17, font: 'regular', maxFontScale: 2 },
  body: { fontSize: 16, font: 'regular', maxFontScale: 2 },
  label: { fontSize: 14, font: 'medium', maxFontScale: 2 },
  caption: { fontSize: 13, font: 'regular', maxFontScale: 2 },
  micro: { fontSize: 11, font: 'medium', maxFontScale: 1.3 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;
