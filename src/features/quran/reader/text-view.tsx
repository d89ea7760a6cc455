import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { createRange } from '../../../domain/math';
import {
  AYAH_COUNT,
  type AyahId,
  hasBasmalahLine,
  listAyahWords,
  listBasmalahWords,
  locateAyah,
  type Surah,
} from '../../../domain/quran';
import { useFormatter } from '../../../i18n';
import { loadQuranMetadata, loadQuranText, useQuranState } from '../../../storage';
import { Divider, SIZE, SPACING, Text } from '../../../ui';
import { Passage } from '../typesetting/passage';
import { useQuranLabels } from '../use-quran-labels';
import { type AyahSelection, AyahTarget } from './ayah-target';
import { SurahBanner } from './surah-banner';

const AYAH_IDS = createRange(AYAH_COUNT).map((index) => index + 1);
const BANNER_HEIGHT = 40;
// The current ayah is the first that is wholly visible or covers a quarter of the list.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 25, waitForInteraction: true };

interface TextViewProps extends AyahSelection {
  /** The list starts here when it mounts, and does not follow a later change. */
  ayahId: AyahId;
  onScrollToAyah: (ayahId: AyahId) => void;
}

/** When the rows change height, the same scroll offset is another ayah, so the list mounts again. */
export function TextView(props: TextViewProps): ReactNode {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const { textSize } = useQuranState('preferences');
  // The fixed width keeps the old list from reporting an ayah before the frame updates.
  return (
    <View style={[styles.list, { width }]}>
      <AyahList key={`${width}-${fontScale}-${textSize}`} {...props} />
    </View>
  );
}

function AyahList({ ayahId, onScrollToAyah, ...selection }: TextViewProps): ReactNode {
  const [initialIndex] = useState(ayahId - 1);
  const listRef = useRef<FlashListRef<AyahId>>(null);

  // `initialScrollIndex` uses estimated row heights, and can miss a distant row.
  function correctInitialOffset(): void {
    void listRef.current?.scrollToIndex({ index: initialIndex, animated: false });
  }

  function reportFirstAyah({ viewableItems }: { viewableItems: ViewToken<AyahId>[] }): void {
    const firstAyahId = viewableItems[0]?.item;
    if (firstAyahId !== undefined) {
      onScrollToAyah(firstAyahId);
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={AYAH_IDS}
      initialScrollIndex={initialIndex}
      keyExtractor={String}
      onLoad={correctInitialOffset}
      onViewableItemsChanged={reportFirstAyah}
      renderItem={({ item }) => <AyahRow ayahId={item} {...selection} />}
      showsVerticalScrollIndicator={false}
      testID="ayah-list"
      viewabilityConfig={VIEWABILITY_CONFIG}
    />
  );
}

function AyahRow({ ayahId, ...selection }: AyahSelection & { ayahId: AyahId }): ReactNode {
  const { joinDetails } = useFormatter();
  const { formatAyah, formatPage } = useQuranLabels();
  const { textSize } = useQuranState('preferences');
  const width = Math.min(useSafeAreaFrame().width, SIZE.maxContentWidth);
  const { surah, ayahNumber, pageNumber } = locateAyah(loadQuranMetadata(), ayahId);
  const words = useMemo(
    () => listAyahWords(loadQuranMetadata(), loadQuranText(), ayahId),
    [ayahId],
  );
  return (
    <View style={[styles.row, { width }]}>
      {ayahNumber === 1 ? (
        <SurahHeading surah={surah} fontSize={textSize} width={width} />
      ) : (
        <Divider />
      )}
      <AyahTarget ayahId={ayahId} style={styles.ayah} {...selection}>
        <Text variant="caption" font="medium" color="accent" style={styles.reference}>
          {joinDetails([formatAyah(ayahNumber), formatPage(pageNumber)])}
        </Text>
        <Passage words={words} fontSize={textSize} width={width} />
      </AyahTarget>
    </View>
  );
}

interface SurahHeadingProps {
  surah: Surah;
  fontSize: number;
  width: number;
}

function SurahHeading({ surah, fontSize, width }: SurahHeadingProps): ReactNode {
  const words = useMemo(() => listBasmalahWords(loadQuranText()), []);
  return (
    <View style={styles.heading}>
      <SurahBanner surah={surah} width={width - 2 * SIZE.screenMargin} height={BANNER_HEIGHT} />
      {hasBasmalahLine(surah) && (
        <Passage words={words} fontSize={fontSize} width={width} isCentered />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { alignSelf: 'center' },
  heading: { gap: SPACING.sm, paddingTop: SPACING.lg },
  ayah: { paddingVertical: SPACING.lg },
  reference: { paddingHorizontal: SIZE.screenMargin },
});
