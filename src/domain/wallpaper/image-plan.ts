import type { Wallpaper } from './wallpaper-content';

/** The number of dated images that the daily refresh keeps, starting with today's. */
export const DATED_IMAGE_COUNT = 14;

/** `GetWallpaperIntent.swift` returns the image of this name if today has none. */
export const UNDATED_IMAGE_NAME = 'undated';

export interface ImageDigest {
  /** Covers the dates and prayer times. */
  times: string;
  /** Covers everything that decides the image's pixels. */
  content: string;
}

export interface PlannedImage {
  /** An `IsoDate`, or `UNDATED_IMAGE_NAME`. */
  name: string;
  wallpaper: Wallpaper;
  digest: ImageDigest;
}

interface ImageChanges {
  namesToDelete: string[];
  imagesToRender: PlannedImage[];
}

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the 32-bit FNV-1a hash of the UTF-16 code units of `value` as JSON. */
function hashValue(value: unknown): string {
  const json = JSON.stringify(value);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < json.length; index += 1) {
    hash = Math.imul(hash ^ json.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}

export function planImage(name: string, wallpaper: Wallpaper): PlannedImage {
  const { heading, prayerTable } = wallpaper.content;
  const digest = { times: hashValue([heading, prayerTable]), content: hashValue(wallpaper) };
  return { name, wallpaper, digest };
}

/**
 * Compares the stored images with `plannedImages`. The system can stop the app before all are
 * rendered, so an outdated image stays until it is replaced, unless its dates or times changed.
 */
export function findImageChanges(
  plannedImages: PlannedImage[],
  storedNames: string[],
  storedDigests: Record<string, ImageDigest>,
): ImageChanges {
  const isCurrent = ({ name, digest }: PlannedImage, part: keyof ImageDigest): boolean =>
    storedNames.includes(name) && storedDigests[name]?.[part] === digest[part];
  const keptNames = plannedImages
    .filter((image) => isCurrent(image, 'times'))
    .map(({ name }) => name);
  return {
    namesToDelete: storedNames.filter((name) => !keptNames.includes(name)),
    imagesToRender: plannedImages.filter((image) => !isCurrent(image, 'content')),
  };
}
