import { isIsoDate, type IsoDate } from '../../domain/time';
import type { WallpaperConfig } from '../../domain/wallpaper';
import { useStores } from '../store-hooks';
import { useStoreState, useStoreValue } from '../use-store-value';

export function useWallpaperConfig(): WallpaperConfig {
  return useStoreState(useStores().wallpaper);
}

/** Returns the number of stored images for `today` and later dates. */
export function useReadyImageCount(today: IsoDate): number {
  return useStoreValue(
    useStores().wallpaperImages,
    ({ digests }) => Object.keys(digests).filter((name) => isIsoDate(name) && name >= today).length,
  );
}

export function useHasWallpaperRefreshFailed(): boolean {
  return useStoreState(useStores().hasWallpaperRefreshFailed);
}

/** Returns the props with which the root view counts every touch event in the app. */
export function useTouchCounter(): Record<'onTouchStart' | 'onTouchMove', () => void> {
  const { touchEventCount } = useStores();
  const countTouchEvent = (): void => touchEventCount.setState((count) => count + 1);
  return { onTouchStart: countTouchEvent, onTouchMove: countTouchEvent };
}
