import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibraryService } from '../photo-library';
import { passImageAsFile } from './temporary-image';

// From Android 11, `Asset.create` inserts through MediaStore, which needs no permission.
const ANDROID_11_API_LEVEL = 30;

async function requestAddPermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) {
    return true;
  }
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly)).granted;
}

export function createPhonePhotoLibrary(): PhotoLibraryService {
  return {
    requestAddPermission,
    addImage: (png) => passImageAsFile(png, (fileUri) => Asset.create(fileUri)),
  };
}
