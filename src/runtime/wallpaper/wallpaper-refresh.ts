import type { Refresher } from '../refresher';
import type { RuntimeContext } from '../runtime-context';

export function startWallpaperRefresh(context: RuntimeContext): Refresher {
  return { refresh: () => Promise.resolve(), stop: () => undefined };
}
