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
    case 'emerald': {
      drawEmerald(canvas, sceneSize);
      return;
    }
    case 'skyline': {
      drawSkyline(canvas, sceneSize);
      return;
    }
    case 'dawn': {
      drawDawn(canvas, sceneSize);
      return;
    }
    case 'moon': {
      drawMoonSky(canvas, sceneSize, background.appearance);
      return;
    }
    case 'lapis': {
      drawLapis(canvas, sceneSize);
      return;
    }
    case 'lanterns': {
      drawLanterns(canvas, sceneSize);
      return;
    }
    case 'dunes': {
      drawDunes(canvas, sceneSize);
      return;
    }
    case 'mihrab': {
      drawMihrab(canvas, sceneSize);
      return;
    }
  }
}
