import {
  loadWallpaperFonts,
  renderWallpaperPng,
  type WallpaperFonts,
} from '../../components/wallpaper';
import { findImageChanges, type PlannedImage } from '../../domain/wallpaper';
import type { RuntimeContext } from '../runtime-context';
import { planImages } from './plan-images';

/** Also drops the digest of each file that has gone missing. */
function deleteImages({ services, stores }: RuntimeContext, names: string[]): void {
  names.forEach((name) => services.lockScreen.deleteImage(name));
  const storedNames = services.lockScreen.listImageNames();
  const entries = Object.entries(stores.wallpaperImages.getState().digests);
  const storedEntries = entries.filter(([name]) => storedNames.includes(name));
  if (storedEntries.length < entries.length) {
    stores.wallpaperImages.updateState({ digests: Object.fromEntries(storedEntries) });
  }
}

async function storeImage(
  { services, stores }: RuntimeContext,
  { name, wallpaper, digest }: PlannedImage,
  fonts: WallpaperFonts,
): Promise<void> {
  await services.lockScreen.writeImage(name, renderWallpaperPng(wallpaper, fonts));
  const { digests } = stores.wallpaperImages.getState();
  // Without its digest, the run would render this image endlessly.
  if (!stores.wallpaperImages.updateState({ digests: { ...digests, [name]: digest } })) {
    throw new Error(`Storing the digest of the image "${name}" failed`);
  }
}

/** Sets Android's lock screen once per stored content. `name` is undefined while the refresh is off. */
async function applyStoredImage(
  { services, stores }: RuntimeContext,
  name: string | undefined,
): Promise<void> {
  const { appliedDigest, digests } = stores.wallpaperImages.getState();
  const storedDigest = name === undefined ? null : (digests[name]?.content ?? null);
  if (services.device.platform !== 'android' || storedDigest === appliedDigest) {
    return;
  }
  if (name !== undefined && storedDigest !== null) {
    await services.lockScreen.applyStoredImage(name);
  }
  stores.wallpaperImages.updateState({ appliedDigest: storedDigest });
}

/**
 * Renders one image after each `waitUntilIdle`, until all are current. It plans again each time, so
 * a change during the run takes effect at the next image.
 */
export async function updateImages(
  context: RuntimeContext,
  waitUntilIdle: () => Promise<void>,
): Promise<void> {
  const { services, stores } = context;
  let fonts: WallpaperFonts | undefined;
  let remainingCount: number;
  do {
    await waitUntilIdle();
    await stores.organizer.loadRecords();
    const plannedImages = planImages(context);
    const { namesToDelete, imagesToRender } = findImageChanges(
      plannedImages,
      services.lockScreen.listImageNames(),
      stores.wallpaperImages.getState().digests,
    );
    deleteImages(context, namesToDelete);
    const [nextImage, ...remainingImages] = imagesToRender;
    try {
      if (nextImage) {
        fonts ??= await loadWallpaperFonts(services.fontFiles);
        await storeImage(context, nextImage, fonts);
      }
    } finally {
      // A failure to store a later date must not leave yesterday's times on the lock screen.
      await applyStoredImage(context, plannedImages[0]?.name);
    }
    remainingCount = remainingImages.length;
  } while (remainingCount > 0);
}
