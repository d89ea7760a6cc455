import { useEffect, useState } from 'react';

import { loadWallpaperFonts, type WallpaperFonts } from '../../components/wallpaper';
import { useServices } from '../../services';

interface FontsState {
  /** Null until they are loaded. */
  fonts: WallpaperFonts | null;
  hasFailed: boolean;
  retryLoading: () => void;
}

export function useWallpaperFonts(): FontsState {
  const { fontFiles, logger } = useServices();
  const [fonts, setFonts] = useState<WallpaperFonts | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      loadWallpaperFonts(fontFiles).then(setFonts, (error: unknown) => {
        logger.logError('Loading the wallpaper fonts failed', error);
        setHasFailed(true);
      });
    }
  }, [fontFiles, hasFailed, logger]);

  return { fonts, hasFailed, retryLoading: () => setHasFailed(false) };
}
