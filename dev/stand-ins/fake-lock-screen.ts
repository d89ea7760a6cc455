import type { Size } from '../../src/domain/wallpaper';
import type { LockScreenService } from '../../src/services';

export class FakeLockScreen implements LockScreenService {
  pixelSize: Size = { width: 1170, height: 2532 };
  isDiskFull = false;
  canApply = true;
  readonly images = new Map<string, Uint8Array>();
  /** The name of each written image, in order. */
  writtenNames: string[] = [];
  readonly appliedImages: Uint8Array[] = [];

  getPixelSize = (): Size => this.pixelSize;

  listImageNames = (): string[] => [...this.images.keys()];

  writeImage = (name: string, png: Uint8Array): Promise<void> => {
    if (this.isDiskFull) {
      return Promise.reject(new Error(`Simulated write failure of the image "${name}"`));
    }
    this.images.set(name, png);
    this.writtenNames.push(name);
    return Promise.resolve();
  };

  deleteImage = (name: string): void => {
    this.images.delete(name);
  };

  applyImage = (png: Uint8Array): Promise<void> => {
    if (!this.canApply) {
      return Promise.reject(new Error('Simulated failure of WallpaperManager.setStream'));
    }
    this.appliedImages.push(png);
    return Promise.resolve();
  };

  applyStoredImage = (name: string): Promise<void> => {
    const png = this.images.get(name);
    return png ? this.applyImage(png) : Promise.reject(new Error(`No image is named "${name}"`));
  };
}
