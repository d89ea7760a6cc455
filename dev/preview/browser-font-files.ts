import { Asset } from 'expo-asset';

import type { FontFilesService } from '../../src/services';
import { FONT_FILE_ASSETS } from '../../src/services/font-assets';

export const browserFontFiles: FontFilesService = {
  readFont: async (name) => {
    const response = await fetch(Asset.fromModule(FONT_FILE_ASSETS[name]).uri);
    return new Uint8Array(await response.arrayBuffer());
  },
};
