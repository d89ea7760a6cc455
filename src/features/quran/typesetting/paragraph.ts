import {
  Skia,
  type SkParagraph,
  type SkTextStyle,
  type SkTypefaceFontProvider,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';

import type { FontFileName } from '../../../services';
import type { Colors } from '../../../ui';

export const QURAN_FONT: FontFileName = 'AmiriQuran';

const LINE_HEIGHT_EM = 2.2;
const NO_BREAK_SPACE = '\u00A0';
const PAUSE_MARK_PATTERN = /(\s[\u06D6-\u06DC])/;
// The font sets a pause mark up to 1.8 em above the baseline, where it touches the previous line.
// This offset moves it into the gap after its word.
const PAUSE_MARK_OFFSET_EM = { x: -0.25, y: 0.4 };

export interface Typesetter {
  fontProvider: SkTypefaceFontProvider;
  colors: Colors;
}

export interface TextSpan {
  text: string;
  color: string;
  fontSize: number;
}

/** Prevents a line break between a word and its signs. The font draws both spaces alike. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

function createStyle({ color, fontSize }: TextSpan): SkTextStyle {
  return {
    color: Skia.Color(color),
    fontFamilies: [QURAN_FONT],
    fontSize,
    heightMultiplier: LINE_HEIGHT_EM,
  };
}

/** A Skia text style has no offset, so the mark is transparent and its sharp shadow is drawn. */
function createPauseMarkStyle(span: TextSpan): SkTextStyle {
  const { x, y } = PAUSE_MARK_OFFSET_EM;
  const offset = { x: x * span.fontSize, y: y * span.fontSize };
  return {
    ...createStyle({ ...span, color: 'transparent' }),
    shadows: [{ color: Skia.Color(span.color), offset, blurRadius: 0 }],
  };
}

/** Returns a right-to-left paragraph in the Quran font. The caller disposes of it. */
export function createParagraph(
  fontProvider: SkTypefaceFontProvider,
  spans: TextSpan[],
  width: number,
  isCentered = false,
): SkParagraph {
  const builder = Skia.ParagraphBuilder.Make(
    {
      textAlign: isCentered ? TextAlign.Center : TextAlign.Right,
      textDirection: TextDirection.RTL,
    },
    fontProvider,
  );
  for (const span of spans) {
    for (const text of span.text.split(PAUSE_MARK_PATTERN).filter(Boolean)) {
      builder.pushStyle(
        PAUSE_MARK_PATTERN.test(text) ? createPauseMarkStyle(span) : createStyle(span),
      );
      builder.addText(text);
      builder.pop();
    }
  }
  const paragraph = builder.build();
  paragraph.layout(width);
  return paragraph;
}
