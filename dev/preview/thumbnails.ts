import { loadWallpaperFonts, renderWallpaperPng } from '../../src/components/wallpaper';
import { type BackgroundId, createUndatedWallpaper } from '../../src/domain/wallpaper';
import { FakeFontFiles } from '../stand-ins/fake-font-files';

// Three times the size of the studio's swatch.
const PIXEL_SIZE = { width: 156, height: 294 };

/** Returns the PNG of a background with nothing on it. */
export async function renderThumbnail(backgroundId: BackgroundId): Promise<Uint8Array> {
  const fonts = await loadWallpaperFonts(new FakeFontFiles());
  return renderWallpaperPng(createUndatedWallpaper(backgroundId, PIXEL_SIZE), fonts);
}
