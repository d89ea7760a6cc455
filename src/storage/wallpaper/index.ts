import type { Services } from '../../services';
import type { Persistence } from '../persisted-store';

export type WallpaperStores = object;

export function createWallpaperStores(persistence: Persistence): WallpaperStores {
  return {};
}
