import type { FontFilesService } from '../font-files';

export function createPhoneFontFiles(): FontFilesService {
  return {};
}
