import {
  type SkCanvas,
  Skia,
  type SkParagraph,
  type SkParagraphStyle,
  type SkTypefaceFontProvider,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';

import {
  type Direction,
  findTextDirection,
  type TextItem,
  type WallpaperTextStyle,
} from '../../domain/wallpaper';
import type { FontFilesService } from '../../services';
import { FONT_FAMILIES, loadFontProvider } from '../../ui';

export type WallpaperFonts = SkTypefaceFontProvider;

export const WALLPAPER_TEXT_COLORS: Record<WallpaperTextStyle['color'], string> = {
  primary: '#FFFFFF',
  secondary: '#DDDFE2',
  accent: '#F5D995',
};

const TEXT_ALIGNS = {
  ltr: { start: TextAlign.Left, center: TextAlign.Center, end: TextAlign.Right },
  rtl: { start: TextAlign.Right, center: TextAlign.Center, end: TextAlign.Left },
};
const UNLIMITED_WIDTH = 10_000;

export function loadWallpaperFonts(fontFiles: FontFilesService): Promise<WallpaperFonts> {
  const { regular, semibold, serif } = FONT_FAMILIES;
  return loadFontProvider(fontFiles, [regular, semibold, serif]);
}

/** A paragraph shapes Arabic and orders bidirectional text, which `drawText` does not. */
function createParagraph(
  fonts: WallpaperFonts,
  text: string,
  { font, fontSize, color }: WallpaperTextStyle,
  paragraphStyle: SkParagraphStyle,
): SkParagraph {
  // The builder is left to the garbage collector, since on a phone it has no `dispose`.
  return Skia.ParagraphBuilder.Make({ maxLines: 1, ellipsis: '…', ...paragraphStyle }, fonts)
    .pushStyle({
      fontFamilies: [FONT_FAMILIES[font]],
      fontSize,
      color: Skia.Color(WALLPAPER_TEXT_COLORS[color]),
    })
    .addText(text)
    .build();
}

export function measureText(
  fonts: WallpaperFonts,
  text: string,
  style: WallpaperTextStyle,
): number {
  const paragraph = createParagraph(fonts, text, style, {});
  paragraph.layout(UNLIMITED_WIDTH);
  const width = paragraph.getLongestLine();
  paragraph.dispose();
  return width;
}

export function drawTextItem(
  canvas: SkCanvas,
  fonts: WallpaperFonts,
  { frame, text, style, alignment }: TextItem,
  layoutDirection: Direction,
): void {
  // The text's own direction puts the ellipsis at the end of an Arabic title in an English layout.
  const direction = findTextDirection(text) ?? layoutDirection;
  const paragraph = createParagraph(fonts, text, style, {
    textAlign: TEXT_ALIGNS[layoutDirection][alignment],
    textDirection: direction === 'rtl' ? TextDirection.RTL : TextDirection.LTR,
  });
  paragraph.layout(frame.width);
  paragraph.paint(canvas, frame.x, frame.y + (frame.height - paragraph.getHeight()) / 2);
  paragraph.dispose();
}
