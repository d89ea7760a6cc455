import type { PhotoLibraryService } from '../photo-library';

export function createPhonePhotoLibrary(): PhotoLibraryService {
  return {};
}
