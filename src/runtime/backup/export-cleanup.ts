import type { Services } from '../../services';

/** Deletes the export that an earlier launch left in the cache, since it holds personal text. */
export function deletePreviousExport({ files, logger }: Services): void {
  try {
    files.deleteSharedFile();
  } catch (error) {
    logger.logError('Deleting the previous export failed', error);
  }
}
