import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia';

import { getElement } from '../../../domain/math';
import { type AyahId, formatAyahMarker, type PageWord } from '../../../domain/quran';
import { createParagraph, type TextSpan, type Typesetter } from './paragraph';

// Lines are shaped at one size and scaled when drawn, so their widths do not depend on the screen.
const SHAPING_FONT_SIZE = 100;
// Wider than any line, so that the paragraph never wraps.
const SHAPING_WIDTH = 40 * SHAPING_FONT_SIZE;
const SPACE_WIDTH_EM = 0.292;
// Justification widens the letters by up to this factor before it widens the spaces.
const MAX_LETTER_STRETCH = 1.08;

export interface ShapedLine {
  words: PageWord[];
  spans: (TextSpan & { ayahId: AyahId })[];
  paragraph: SkParagraph;
  widthEm: number;
}

/** A horizontal range, measured from the left. */
export interface Extent {
  x: number;
  width: number;
}

/** `spaceScale` widens the spaces between words, and not the space that carries a pause mark. */
export function shapeLine(
  { fontProvider, colors }: Typesetter,
  words: PageWord[],
  spaceScale = 1,
): ShapedLine {
  const spans = words
    .flatMap(({ text, ayahId, markerNumber }) => {
      const word = { ayahId, text, color: colors.text, fontSize: SHAPING_FONT_SIZE };
      const space = { ...word, text: ' ', fontSize: SHAPING_FONT_SIZE * spaceScale };
      if (markerNumber === null) {
        return [space, word];
      }
      const marker = { ...word, text: formatAyahMarker(markerNumber), color: colors.accent };
      return [space, word, space, marker];
    })
    .slice(1);
  const paragraph = createParagraph(fontProvider, spans, SHAPING_WIDTH);
  return { words, spans, paragraph, widthEm: paragraph.getLongestLine() / SHAPING_FONT_SIZE };
}

/** Returns `line` if stretched letters alone reach `widthEm`. Otherwise replaces it. */
export function widenSpaces(typesetter: Typesetter, line: ShapedLine, widthEm: number): ShapedLine {
  const missingWidthEm = widthEm / MAX_LETTER_STRETCH - line.widthEm;
  if (missingWidthEm <= 0) {
    return line;
  }
  const spaceCount = line.spans.filter(({ text }) => text === ' ').length;
  line.paragraph.dispose();
  return shapeLine(typesetter, line.words, 1 + missingWidthEm / (spaceCount * SPACE_WIDTH_EM));
}

/** Scales the line horizontally to fill `extent`. */
export function drawLine(
  canvas: SkCanvas,
  { paragraph }: ShapedLine,
  extent: Extent,
  { baseline, fontSize }: { baseline: number; fontSize: number },
): void {
  canvas.save();
  canvas.translate(extent.x + extent.width, baseline);
  canvas.scale(extent.width / paragraph.getLongestLine(), fontSize / SHAPING_FONT_SIZE);
  paragraph.paint(canvas, -SHAPING_WIDTH, -getElement(paragraph.getLineMetrics(), 0).baseline);
  canvas.restore();
}

/** Returns the part of `extent` that each ayah covers when the line is drawn there. */
export function listAyahExtents(
  { spans, paragraph }: ShapedLine,
  extent: Extent,
): (Extent & { ayahId: AyahId })[] {
  const scale = extent.width / paragraph.getLongestLine();
  const rightEdge = extent.x + extent.width;

  // The text runs right to left, so an ayah ends at the left edge of the text up to its end.
  function getAyahEndX(ayahId: AyahId): number {
    const text = spans.map((span) => (span.ayahId <= ayahId ? span.text : '')).join('');
    const edges = paragraph.getRectsForRange(0, text.length).map(({ x }) => x);
    return rightEdge - (SHAPING_WIDTH - Math.min(SHAPING_WIDTH, ...edges)) * scale;
  }

  return [...new Set(spans.map(({ ayahId }) => ayahId))].map((ayahId) => {
    const x = getAyahEndX(ayahId);
    return { ayahId, x, width: getAyahEndX(ayahId - 1) - x };
  });
}
