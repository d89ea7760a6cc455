import { useStore } from 'zustand';

import type { WallpaperConfig } from '../../domain/wallpaper';
import { useStores } from '../store-hooks';

export function useWallpaperConfig(): WallpaperConfig {
  return useStore(useStores().wallpaper);
}

/** Returns the props with which the root view counts every touch event in the app. */
export function useTouchCounter(): Record<'onTouchStart' | 'onTouchMove', () => void> {
  const { touchEventCount } = useStores();
  const countTouchEvent = (): void => touchEventCount.setState((count) => count + 1);
  return { onTouchStart: countTouchEvent, onTouchMove: countTouchEvent };
}
