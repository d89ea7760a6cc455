import { Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { FontFileName, FontFilesService } from '../../services';

/** Returns the fonts for `Skia.ParagraphBuilder.Make`. Each name is also its family name. */
export async function loadFontProvider(
  fontFiles: FontFilesService,
  names: readonly FontFileName[],
): Promise<SkTypefaceFontProvider> {
  const provider = Skia.TypefaceFontProvider.Make();
  await Promise.all(
    names.map(async (name) => {
      const data = Skia.Data.fromBytes(await fontFiles.readFont(name));
      const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
      if (typeface === null) {
        throw new Error(`The file of the font "${name}" is not a valid typeface`);
      }
      provider.registerFont(typeface, name);
    }),
  );
  return provider;
}
