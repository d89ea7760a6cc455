import { useEffect, useState } from 'react';

import { renderBackgroundThumbnail } from '../../components/wallpaper';
import {
  BACKGROUND_IDS,
  type BackgroundId,
  createUndatedWallpaper,
  type Size,
} from '../../domain/wallpaper';

type ThumbnailUris = Partial<Record<BackgroundId, string>>;

export const THUMBNAIL_SIZE: Size = { width: 52, height: 98 };

const PIXEL_RATIO = 2;
const THUMBNAIL_PIXEL_SIZE: Size = {
  width: PIXEL_RATIO * THUMBNAIL_SIZE.width,
  height: PIXEL_RATIO * THUMBNAIL_SIZE.height,
};
// Longer than the transition that opens the screen.
const FIRST_THUMBNAIL_DELAY_MS = 350;

const cachedUris: ThumbnailUris = {};

/** Returns the thumbnails that are ready. It renders one per turn of the event loop, once per launch. */
export function useThumbnails(): ThumbnailUris {
  const [uris, setUris] = useState({ ...cachedUris });

  useEffect(() => {
    const nextId = BACKGROUND_IDS.find((id) => uris[id] === undefined);
    if (nextId === undefined) {
      return;
    }
    const delayMs = nextId === BACKGROUND_IDS[0] ? FIRST_THUMBNAIL_DELAY_MS : 0;
    const timeoutId = setTimeout(() => {
      const { background } = createUndatedWallpaper(nextId, THUMBNAIL_PIXEL_SIZE);
      cachedUris[nextId] = renderBackgroundThumbnail(background, THUMBNAIL_PIXEL_SIZE);
      setUris({ ...cachedUris });
    }, delayMs);
    return () => clearTimeout(timeoutId);
  }, [uris]);

  return uris;
}
