import dawn from '../../../assets/images/backgrounds/dawn.png';
import dunes from '../../../assets/images/backgrounds/dunes.png';
import emerald from '../../../assets/images/backgrounds/emerald.png';
import lanterns from '../../../assets/images/backgrounds/lanterns.png';
import lapis from '../../../assets/images/backgrounds/lapis.png';
import mihrab from '../../../assets/images/backgrounds/mihrab.png';
import moon from '../../../assets/images/backgrounds/moon.png';
import skyline from '../../../assets/images/backgrounds/skyline.png';
import type { BackgroundId } from '../../domain/wallpaper';

/** Written by `npm run generate:thumbnails`, since drawing them would block the studio's opening. */
export const THUMBNAIL_ASSETS: Record<BackgroundId, number> = {
  dawn,
  dunes,
  emerald,
  lanterns,
  lapis,
  mihrab,
  moon,
  skyline,
};
