import { readFileSync } from 'node:fs';

import type { FontFileName, FontFilesService } from '../../src/services';

const FONT_PATHS: Record<FontFileName, string> = {
  PlexLight: 'ibm-plex-sans-arabic/300Light/IBMPlexSansArabic_300Light.ttf',
  PlexRegular: 'ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
  PlexMedium: 'ibm-plex-sans-arabic/500Medium/IBMPlexSansArabic_500Medium.ttf',
  PlexSemiBold: 'ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf',
  AmiriBold: 'amiri/700Bold/Amiri_700Bold.ttf',
  AmiriQuran: 'amiri-quran/400Regular/AmiriQuran_400Regular.ttf',
};

/** For Node. The read is synchronous, so that it also completes under Jest's fake timers. */
export const diskFontFiles: FontFilesService = {
  readFont: (name) =>
    Promise.resolve(readFileSync(`node_modules/@expo-google-fonts/${FONT_PATHS[name]}`)),
};
