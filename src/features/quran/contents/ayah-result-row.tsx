import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import {
  type AyahId,
  getExcerptRange,
  getMatchedWords,
  listAyahWords,
  locateAyah,
  type TextMatch,
} from '../../../domain/quran';
import { useFormatter } from '../../../i18n';
import { loadQuranMetadata, loadQuranSearchIndex, loadQuranText } from '../../../storage';
import { SIZE, SPACING, Text, Touchable } from '../../../ui';
import { openHighlightedAyah } from '../open-reader';
import { Passage, type PassageWord } from '../typesetting/passage';
import { useQuranLabels } from '../use-quran-labels';

const FONT_SIZE = 20;
const MAX_FONT_SCALE = 1.7;
const CARD_BORDER_WIDTH = 1;

interface AyahResultRowProps {
  ayahId: AyahId;
  /** Absent: the ayah was found by its reference. */
  match?: TextMatch;
}

function createExcerpt({ ayahId, match }: AyahResultRowProps): PassageWord[] {
  const ayahWords = listAyahWords(loadQuranMetadata(), loadQuranText(), ayahId);
  const matched = match ? getMatchedWords(loadQuranSearchIndex(), match) : { start: 0, end: 0 };
  const { start, end } = getExcerptRange(ayahWords.length, matched);
  const words = ayahWords.map((word, index) => {
    const prefix = index === start && start > 0 ? '… ' : '';
    const suffix = index === end - 1 && end < ayahWords.length ? ' …' : '';
    const isEmphasized = index >= matched.start && index < matched.end;
    return { ...word, text: prefix + word.text + suffix, isEmphasized };
  });
  return words.slice(start, end);
}

export function AyahResultRow({ ayahId, match }: AyahResultRowProps): ReactNode {
  const { joinDetails } = useFormatter();
  const { formatPage, formatReference } = useQuranLabels();
  const words = useMemo(() => createExcerpt({ ayahId, match }), [ayahId, match]);
  const { fontScale } = useWindowDimensions();
  const listWidth = Math.min(useSafeAreaFrame().width, SIZE.maxContentWidth);
  const reference = formatReference(ayahId);
  const page = formatPage(locateAyah(loadQuranMetadata(), ayahId).pageNumber);
  return (
    <Touchable
      aria-label={joinDetails([reference, words.map(({ text }) => text).join(' ')])}
      onPress={() => openHighlightedAyah(ayahId)}
      style={styles.row}
    >
      <View style={styles.heading}>
        <Text variant="label" font="semibold" style={styles.label}>
          {reference}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {page}
        </Text>
      </View>
      <Passage
        words={words}
        fontSize={FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE)}
        width={listWidth - 2 * (SIZE.screenMargin + CARD_BORDER_WIDTH)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  label: { flexShrink: 1 },
});
