import {
  loadWallpaperFonts,
  renderWallpaperPng,
  type WallpaperFonts,
} from '../../components/wallpaper';
import { findImageChanges, type PlannedImage } from '../../domain/wallpaper';
import type { RuntimeContext } from '../runtime-context';
import { planImages } from './plan-images';

function deleteImages({ services, stores }: RuntimeContext, names: string[]): void {
  if (names.length === 0) {
    return;
  }
  names.forEach((name) => services.lockScreen.deleteImage(name));
  const entries = Object.entries(stores.wallpaperImages.getState().digests);
  stores.wallpaperImages.updateState({
    digests: Object.fromEntries(entries.filter(([name]) => !names.includes(name))),
  });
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

/** Sets Android's lock screen once per content. `image` is undefined while the refresh is off. */
async function applyImage(
  { services, stores }: RuntimeContext,
  image: PlannedImage | undefined,
): Promise<void> {
  const appliedDigest = image?.digest.content ?? null;
  const isApplied = appliedDigest === stores.wallpaperImages.getState().appliedDigest;
  if (services.device.platform !== 'android' || isApplied) {
    return;
  }
  if (image) {
    await services.lockScreen.applyStoredImage(image.name);
  }
  stores.wallpaperImages.updateState({ appliedDigest });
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
    if (nextImage) {
      fonts ??= await loadWallpaperFonts(services.fontFiles);
      await storeImage(context, nextImage, fonts);
    }
    await applyImage(context, plannedImages[0]);
    remainingCount = remainingImages.length;
  } while (remainingCount > 0);
}
