import type { FilesService } from '../files';

export function createPhoneFiles(): FilesService {
  return {};
}
