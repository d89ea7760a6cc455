import { createPicture, type SkPicture, type SkSize } from '@shopify/react-native-skia';

import { clampNumber } from '../../../domain/math';
import {
  type AyahId,
  isOpeningPage,
  LINES_PER_PAGE,
  listBasmalahWords,
  listPageLines,
  type PageLine,
  type PageWord,
  type Surah,
} from '../../../domain/quran';
import { loadQuranMetadata, loadQuranText } from '../../../storage';
import {
  drawLine,
  type Extent,
  listAyahExtents,
  type ShapedLine,
  shapeLine,
  widenSpaces,
} from './line';
import type { Typesetter } from './paragraph';

// Most pages share this line width, and so one font size. Their letters are scaled to fit it, as
// long as the scale of the widest line stays within these limits.
const STANDARD_LINE_WIDTH_EM = 18;
const WIDEST_LINE_SCALE = { minimum: 0.88, maximum: 1.06 };
// With a shorter line, a phone's height would limit the font size before the text fills its width.
const MIN_LINE_WIDTH_EM = 16;
// A line that fills less of the width than this is centered.
const MIN_JUSTIFIED_FILL = { lastLineOfSurah: 0.75, otherLine: 0.6 };
const MIN_LINE_HEIGHT_EM = 1.85;
const BASELINE_BELOW_CENTER_EM = 0.32;
// Glyphs overhang the line by a few points, and are drawn into this margin.
const SIDE_MARGIN = 14;

/** The picture covers the whole frame, because marks reach into the header and the footer. */
interface PageFrame extends SkSize {
  /** The height of the header, and of the footer. */
  marginHeight: number;
}

interface PageMetrics {
  fontSize: number;
  lineWidthEm: number;
  lineHeight: number;
}

export interface AyahArea extends Extent {
  ayahId: AyahId;
  y: number;
}

export interface PageLayout {
  picture: SkPicture;
  lineWidth: number;
  lineHeight: number;
  banners: { surah: Surah; y: number }[];
  /** One for each line of each ayah, in reading order. */
  ayahAreas: AyahArea[];
}

function getPageMetrics(frame: PageFrame, widestLineEm: number): PageMetrics {
  const { width, height, marginHeight } = frame;
  const lineWidthEm = clampNumber(
    STANDARD_LINE_WIDTH_EM,
    widestLineEm * WIDEST_LINE_SCALE.minimum,
    Math.max(widestLineEm * WIDEST_LINE_SCALE.maximum, MIN_LINE_WIDTH_EM),
  );
  const lineHeight = (height - 2 * marginHeight) / LINES_PER_PAGE;
  const fontSize = Math.min(
    (width - 2 * SIDE_MARGIN) / lineWidthEm,
    lineHeight / MIN_LINE_HEIGHT_EM,
  );
  return { fontSize, lineWidthEm, lineHeight };
}

function listLineWords(line: PageLine): PageWord[] {
  return line.kind === 'text' ? line.words : listBasmalahWords(loadQuranText());
}

function isJustified(line: PageLine, shapedLine: ShapedLine, lineWidthEm: number): boolean {
  if (line.kind !== 'text') {
    return false;
  }
  const minFill = MIN_JUSTIFIED_FILL[line.endsSurah ? 'lastLineOfSurah' : 'otherLine'];
  return shapedLine.widthEm >= minFill * lineWidthEm;
}

export function layOutPage(
  typesetter: Typesetter,
  pageNumber: number,
  frame: PageFrame,
): PageLayout {
  const lines = listPageLines(loadQuranMetadata(), loadQuranText(), pageNumber);
  const naturalLines = lines
    .filter((line) => line.kind !== 'banner')
    .map((line) => ({ line, natural: shapeLine(typesetter, listLineWords(line)) }));
  const widestLineEm = Math.max(...naturalLines.map(({ natural }) => natural.widthEm));
  const { fontSize, lineWidthEm, lineHeight } = getPageMetrics(frame, widestLineEm);

  function getLineY(line: PageLine): number {
    const emptyLineCount = LINES_PER_PAGE - lines.length;
    return frame.marginHeight + (emptyLineCount / 2 + lines.indexOf(line)) * lineHeight;
  }

  const placedLines = naturalLines.map(({ line, natural }) => {
    const fillsLine = !isOpeningPage(pageNumber) && isJustified(line, natural, lineWidthEm);
    const width = fontSize * (fillsLine ? lineWidthEm : natural.widthEm);
    const shaped = fillsLine ? widenSpaces(typesetter, natural, lineWidthEm) : natural;
    return { line, shaped, y: getLineY(line), extent: { x: (frame.width - width) / 2, width } };
  });
  const picture = createPicture((canvas) => {
    for (const { shaped, extent, y } of placedLines) {
      const baseline = y + lineHeight / 2 + BASELINE_BELOW_CENTER_EM * fontSize;
      drawLine(canvas, shaped, extent, { baseline, fontSize });
    }
  }, frame);
  const ayahAreas = placedLines
    .filter(({ line }) => line.kind === 'text')
    .flatMap(({ shaped, extent, y }) =>
      listAyahExtents(shaped, extent).map((area) => ({ ...area, y })),
    );
  placedLines.forEach(({ shaped }) => shaped.paragraph.dispose());

  const banners = lines
    .filter((line) => line.kind === 'banner')
    .map((line) => ({ surah: line.surah, y: getLineY(line) }));
  return { picture, lineWidth: fontSize * lineWidthEm, lineHeight, banners, ayahAreas };
}
