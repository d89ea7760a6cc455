import type { Size } from '../domain/wallpaper';

/** Stores the images of the daily refresh. Every method throws or rejects on failure. */
export interface LockScreenService {
  /** Returns the size of the screen in physical pixels, in portrait orientation. */
  getPixelSize: () => Size;
  listImageNames: () => string[];
  /** Creates or replaces an image. A reader never finds a partly written file under `name`. */
  writeImage: (name: string, png: Uint8Array) => Promise<void>;
  deleteImage: (name: string) => void;
  /** Sets the lock screen. Android only: iOS has no API for it. */
  applyImage: (png: Uint8Array) => Promise<void>;
  /** As `applyImage`, for an image from `writeImage`. */
  applyStoredImage: (name: string) => Promise<void>;
}
