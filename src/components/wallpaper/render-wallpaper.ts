import { ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';

import type { Wallpaper } from '../../domain/wallpaper';
import { drawWallpaper } from './draw-wallpaper';
import type { WallpaperFonts } from './wallpaper-text';

/** Blocks the JavaScript thread: do not call it during start-up or an interaction. */
export function renderWallpaperPng(wallpaper: Wallpaper, fonts: WallpaperFonts): Uint8Array {
  const { width, height } = wallpaper.pixelSize;
  // A CPU surface, since iOS terminates an app that uses the GPU in the background.
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(`Allocating a surface of ${width} × ${height} pixels failed`);
  }
  let image: SkImage | undefined;
  try {
    drawWallpaper(surface.getCanvas(), width, wallpaper, fonts);
    image = surface.makeImageSnapshot();
    return image.encodeToBytes(ImageFormat.PNG);
  } finally {
    image?.dispose();
    surface.dispose();
  }
}
