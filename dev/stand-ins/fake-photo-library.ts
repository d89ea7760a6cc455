import type { PhotoLibraryService } from '../../src/services';

export class FakePhotoLibrary implements PhotoLibraryService {
  /** A pending promise stands for a prompt that is still open. */
  isPermitted: boolean | Promise<boolean> = true;
  isDiskFull = false;
  readonly images: Uint8Array[] = [];

  requestAddPermission = (): Promise<boolean> => Promise.resolve(this.isPermitted);

  addImage = (png: Uint8Array): Promise<void> => {
    if (this.isDiskFull) {
      return Promise.reject(new Error('Simulated write failure of the photo library'));
    }
    this.images.push(png);
    return Promise.resolve();
  };
}
