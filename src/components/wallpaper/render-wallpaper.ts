import { ImageFormat, type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';

import {
  type Background,
  getSceneScale,
  getSceneSize,
  type Size,
  type Wallpaper,
} from '../../domain/wallpaper';
import { drawBackground } from './backgrounds';
import { drawWallpaper } from './draw-wallpaper';
import { drawTransformed } from './painting';
import type { WallpaperFonts } from './wallpaper-text';

/** Draws on the CPU, since iOS terminates an app that uses the GPU in the background. */
function renderImage<Encoded>(
  { width, height }: Size,
  drawContent: (canvas: SkCanvas) => void,
  encodeImage: (image: SkImage) => Encoded,
): Encoded {
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(`Allocating a surface of ${width} × ${height} pixels failed`);
  }
  let image: SkImage | undefined;
  try {
    drawContent(surface.getCanvas());
    image = surface.makeImageSnapshot();
    return encodeImage(image);
  } finally {
    image?.dispose();
    surface.dispose();
  }
}

/** Blocks the JavaScript thread: do not call it during start-up or an interaction. */
export function renderWallpaperPng(wallpaper: Wallpaper, fonts: WallpaperFonts): Uint8Array {
  return renderImage(
    wallpaper.pixelSize,
    (canvas) => drawWallpaper(canvas, wallpaper.pixelSize.width, wallpaper, fonts),
    (image) => image.encodeToBytes(ImageFormat.PNG),
  );
}

/** Returns a data URI, for a small `pixelSize`. */
export function renderBackgroundThumbnail(background: Background, pixelSize: Size): string {
  return renderImage(
    pixelSize,
    (canvas) =>
      drawTransformed(canvas, { scale: getSceneScale(pixelSize) }, () =>
        drawBackground(canvas, background, getSceneSize(pixelSize)),
      ),
    (image) => `data:image/png;base64,${image.encodeToBase64(ImageFormat.PNG)}`,
  );
}
