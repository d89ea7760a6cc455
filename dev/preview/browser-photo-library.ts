import type { FakeServices } from '../stand-ins';
import { downloadFile } from './download-file';

/** A download stands in for the photo library. */
export function connectBrowserPhotoLibrary({ photoLibrary }: FakeServices): void {
  photoLibrary.addImage = (png) =>
    downloadFile(new File([new Uint8Array(png)], 'prayer-wallpaper.png', { type: 'image/png' }));
}
