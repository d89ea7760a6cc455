import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { FONT_FILE_ASSETS } from '../font-assets';
import type { FontFilesService } from '../font-files';

export function createPhoneFontFiles(): FontFilesService {
  return {
    readFont: async (name) => {
      // A release build uses no network: Android copies the raw resource to the cache directory,
      // and iOS returns the file in the app bundle.
      const { localUri } = await Asset.fromModule(FONT_FILE_ASSETS[name]).downloadAsync();
      if (localUri === null) {
        throw new Error(`localUri of the font asset "${name}" is null after downloadAsync`);
      }
      return new File(localUri).bytes();
    },
  };
}
