import {
  Skia,
  type SkParagraph,
  type SkTypefaceFontProvider,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';

import type { FontFileName } from '../../../services';
import type { Colors } from '../../../ui';

export const QURAN_FONT: FontFileName = 'AmiriQuran';

// Leaves room for the pause marks above a line.
const LINE_HEIGHT_EM = 2.2;
const NO_BREAK_SPACE = '\u00A0';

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

/** Returns a right-to-left paragraph in the Quran font. The caller disposes of it. */
export function createParagraph(
  fontProvider: SkTypefaceFontProvider,
  spans: TextSpan[],
  width: number,
  isCentered = false,
): SkParagraph {
  const builder = Skia.ParagraphBuilder.Make(
    { textAlign: isCentered ? TextAlign.Center : TextAlign.Right, textDirection: TextDirection.RTL },
    fontProvider,
  );
  for (const { text, color, fontSize } of spans) {
    builder.pushStyle({
      color: Skia.Color(color),
      fontFamilies: [QURAN_FONT],
      fontSize,
      heightMultiplier: LINE_HEIGHT_EM,
    });
    builder.addText(text);
    builder.pop();
  }
  const paragraph = builder.build();
  paragraph.layout(width);
  return paragraph;
}
