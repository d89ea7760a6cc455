import type { SkCanvas } from '@shopify/react-native-skia';

import {
  type BackgroundId,
  type Frame,
  getSceneSize,
  type LayoutItem,
  layOutWallpaper,
  type Wallpaper,
} from '../../domain/wallpaper';
import { getBackgroundPicture } from './background-picture';
import { BACKGROUND_SHADES } from './backgrounds';
import { ICON_PATHS, ICON_VIEW_BOX_SIZE } from './icon-paths';
import { blurBackdrop, createVerticalGradient, drawPath, drawTransformed } from './painting';
import { createRectanglePath } from './shape-paths';
import {
  drawTextItem,
  measureText,
  WALLPAPER_TEXT_COLORS,
  type WallpaperFonts,
} from './wallpaper-text';

const PANEL_CORNER_RADIUS = 20;
const PANEL_BLUR_SIGMA = 9;
const PANEL_OPACITY = 0.68;
const PANEL_BORDER_COLORS = ['#FFFFFF33', '#FFFFFF12'];
const DIVIDER_COLOR = '#FFFFFF24';

function drawPanel(canvas: SkCanvas, frame: Frame, backgroundId: BackgroundId): void {
  const path = createRectanglePath(frame, PANEL_CORNER_RADIUS);
  const border = createVerticalGradient(frame.y, frame.y + frame.height, PANEL_BORDER_COLORS);
  blurBackdrop(canvas, path, PANEL_BLUR_SIGMA);
  drawPath(canvas, path, BACKGROUND_SHADES[backgroundId], { opacity: PANEL_OPACITY });
  drawPath(canvas, path, border, { strokeWidth: 0.7 });
}

function drawItem(
  canvas: SkCanvas,
  item: LayoutItem,
  { background, content }: Wallpaper,
  fonts: WallpaperFonts,
): void {
  const { x, y, width } = item.frame;
  switch (item.kind) {
    case 'panel': {
      drawPanel(canvas, item.frame, background.id);
      return;
    }
    case 'divider': {
      drawPath(canvas, createRectanglePath(item.frame), DIVIDER_COLOR);
      return;
    }
    case 'icon': {
      drawTransformed(canvas, { x, y, scale: width / ICON_VIEW_BOX_SIZE }, () =>
        drawPath(canvas, ICON_PATHS[item.name], WALLPAPER_TEXT_COLORS.accent),
      );
      return;
    }
    case 'text': {
      drawTextItem(canvas, fonts, item, content.direction);
      return;
    }
  }
}

/** Draws `wallpaper` at `canvasWidth`. The preview and every saved image come from this function. */
export function drawWallpaper(
  canvas: SkCanvas,
  canvasWidth: number,
  wallpaper: Wallpaper,
  fonts: WallpaperFonts,
): void {
  const sceneSize = getSceneSize(wallpaper.pixelSize);
  const items = layOutWallpaper(wallpaper.content, sceneSize, (text, style) =>
    measureText(fonts, text, style),
  );
  drawTransformed(canvas, { scale: canvasWidth / sceneSize.width }, () => {
    canvas.drawPicture(getBackgroundPicture(wallpaper.background, sceneSize));
    items.forEach((item) => drawItem(canvas, item, wallpaper, fonts));
  });
}
