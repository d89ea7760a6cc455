import type { FilesService, PickResult, TextFile } from '../../src/services';

export class FakeFiles implements FilesService {
  /** What the user chooses in the picker. Null cancels it. */
  pickedFile: TextFile | null = null;
  /** The temporary copy of the last export. */
  sharedFile: (TextFile & { mimeType: string }) | null = null;
  hasDiskError = false;

  pickTextFile = (maxBytes: number): Promise<PickResult> => {
    const file = this.pickedFile;
    if (this.hasDiskError) {
      return Promise.reject(new Error('EIO while reading the picked file'));
    }
    if (file === null) {
      return Promise.resolve({ status: 'canceled' });
    }
    const isTooLarge = new TextEncoder().encode(file.text).length > maxBytes;
    return Promise.resolve(isTooLarge ? { status: 'tooLarge' } : { status: 'picked', file });
  };

  shareTextFile = (file: TextFile, mimeType: string): Promise<void> => {
    if (this.hasDiskError) {
      return Promise.reject(new Error(`EIO while writing "${file.name}"`));
    }
    this.sharedFile = { ...file, mimeType };
    return Promise.resolve();
  };

  deleteSharedFile = (): void => {
    if (this.hasDiskError) {
      throw new Error('EIO while deleting the shared file');
    }
    this.sharedFile = null;
  };
}
