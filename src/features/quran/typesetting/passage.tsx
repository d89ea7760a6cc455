import { Canvas, createPicture, Group, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRange } from '../../../domain/math';
import { formatAyahMarker, type PageWord } from '../../../domain/quran';
import { SPACING } from '../../../ui';
import { createParagraph, preventLineBreaks, type Typesetter } from './paragraph';
import { useTypesetter } from './quran-font';

// Keeps each canvas below a GPU's smallest texture limit, 4096 pixels, at a pixel ratio of 4.
const MAX_CANVAS_HEIGHT = 1000;
const SIDE_MARGIN = SPACING.lg;

export interface PassageWord extends PageWord {
  isEmphasized?: boolean;
}

interface PassageProps {
  words: PassageWord[];
  fontSize: number;
  /** Includes the side margins, into which glyphs may overhang. */
  width: number;
  isCentered?: boolean;
}

function layOutPassage(
  { fontProvider, colors }: Typesetter,
  { words, fontSize, width, isCentered }: PassageProps,
): { picture: SkPicture; height: number } {
  const spans = words.flatMap(({ text, markerNumber, isEmphasized }) => {
    const suffix =
      markerNumber === null ? ' ' : preventLineBreaks(` ${formatAyahMarker(markerNumber)}`);
    return [
      {
        text: preventLineBreaks(text),
        color: isEmphasized ? colors.primary : colors.text,
        fontSize,
      },
      { text: suffix, color: colors.accent, fontSize },
    ];
  });
  const paragraph = createParagraph(fontProvider, spans, width - 2 * SIDE_MARGIN, isCentered);
  const height = Math.ceil(paragraph.getHeight()) + SPACING.xs;
  const picture = createPicture((canvas) => paragraph.paint(canvas, SIDE_MARGIN, 0), {
    width,
    height,
  });
  paragraph.dispose();
  return { picture, height };
}

/** Quran text that wraps. It is hidden from screen readers: its parent carries the label. */
export const Passage = memo(function Passage({
  words,
  fontSize,
  width,
  isCentered,
}: PassageProps): ReactNode {
  const typesetter = useTypesetter();
  const { picture, height } = useMemo(
    () => layOutPassage(typesetter, { words, fontSize, width, isCentered }),
    [typesetter, words, fontSize, width, isCentered],
  );
  const tileOffsets = createRange(Math.ceil(height / MAX_CANVAS_HEIGHT)).map(
    (index) => index * MAX_CANVAS_HEIGHT,
  );
  return (
    <View aria-hidden style={styles.passage}>
      {tileOffsets.map((offset) => (
        <Canvas
          key={offset}
          style={{ width, height: Math.min(height - offset, MAX_CANVAS_HEIGHT) }}
        >
          <Group transform={[{ translateY: -offset }]}>
            <Picture picture={picture} />
          </Group>
        </Canvas>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  passage: { pointerEvents: 'none' },
});
