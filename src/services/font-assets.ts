import { Amiri_700Bold } from '@expo-google-fonts/amiri/700Bold';
import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { IBMPlexSansArabic_300Light } from '@expo-google-fonts/ibm-plex-sans-arabic/300Light';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';

import type { FontFileName } from './font-files';

/** Metro asset ids. The layer's index omits this module, because Node cannot import a font. */
export const FONT_FILE_ASSETS: Record<FontFileName, number> = {
  PlexLight: IBMPlexSansArabic_300Light,
  PlexRegular: IBMPlexSansArabic_400Regular,
  PlexMedium: IBMPlexSansArabic_500Medium,
  PlexSemiBold: IBMPlexSansArabic_600SemiBold,
  AmiriBold: Amiri_700Bold,
  AmiriQuran: AmiriQuran_400Regular,
};
