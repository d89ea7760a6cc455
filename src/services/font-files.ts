/** Also the font's family name in a Skia paragraph. */
export type FontFileName =
  'PlexLight' | 'PlexRegular' | 'PlexMedium' | 'PlexSemiBold' | 'AmiriBold' | 'AmiriQuran';

/** Reads the bundled fonts for Skia, which cannot use the fonts that React Native has loaded. */
export interface FontFilesService {
  readFont: (name: FontFileName) => Promise<Uint8Array>;
}
