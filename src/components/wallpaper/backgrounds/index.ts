import type { SkCanvas } from '@shopify/react-native-skia';

import type { Background, BackgroundId, Size } from '../../../domain/wallpaper';
import { drawDawn } from './dawn';
import { drawDunes } from './dunes';
import { drawEmerald } from './emerald';
import { drawLanterns } from './lanterns';
import { drawLapis } from './lapis';
import { drawMihrab } from './mihrab';
import { drawMoonSky } from './moon-sky';
import { drawSkyline } from './skyline';

/** A dark color of each background, which tints the panels on it. */
export const BACKGROUND_SHADES: Record<BackgroundId, string> = {
  emerald: '#021C16',
  skyline: '#170C3A',
  dawn: '#021A4D',
  moon: '#070B22',
  lapis: '#040B2E',
  lanterns: '#1A0513',
  dunes: '#330712',
  mihrab: '#17120A',
};

export function drawBackground(canvas: SkCanvas, background: Background, sceneSize: Size): void {
  switch (background.id) {
    case 'emerald':
      return drawEmerald(canvas, sceneSize);
    case 'skyline':
      return drawSkyline(canvas, sceneSize);
    case 'dawn':
      return drawDawn(canvas, sceneSize);
    case 'moon':
      return drawMoonSky(canvas, sceneSize, background.appearance);
    case 'lapis':
      return drawLapis(canvas, sceneSize);
    case 'lanterns':
      return drawLanterns(canvas, sceneSize);
    case 'dunes':
      return drawDunes(canvas, sceneSize);
    case 'mihrab':
      return drawMihrab(canvas, sceneSize);
  }
}
