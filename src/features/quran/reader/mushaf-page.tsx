import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPageJuzNumber, isOpeningPage, listPageSurahs } from '../../../domain/quran';
import { useFormatter } from '../../../i18n';
import { loadQuranMetadata } from '../../../storage';
import { SPACING, Text, useTheme } from '../../../ui';
import { layOutPage, type PageLayout } from '../typesetting/page-layout';
import { useTypesetter } from '../typesetting/quran-font';
import { useQuranLabels } from '../use-quran-labels';
import { type AyahSelection, AyahTarget } from './ayah-target';
import { OpeningOrnaments } from './opening-ornaments';
import { getMarginHeight } from './page-margins';
import { SurahBanner } from './surah-banner';

const BANNER_HEIGHT_RATIO = 0.88;

interface MushafPageProps extends AyahSelection {
  pageNumber: number;
  width: number;
  height: number;
}

export const MushafPage = memo(function MushafPage({
  pageNumber,
  width,
  height,
  ...selection
}: MushafPageProps): ReactNode {
  const { formatNumber, joinDetails, language } = useFormatter();
  const { formatJuz } = useQuranLabels();
  const typesetter = useTypesetter();
  const marginHeight = getMarginHeight(height);
  const layout = useMemo(
    () => layOutPage(typesetter, pageNumber, { width, height, marginHeight }),
    [typesetter, pageNumber, width, height, marginHeight],
  );
  const metadata = loadQuranMetadata();
  const juzNumber = getPageJuzNumber(metadata, pageNumber);
  const surahNames = listPageSurahs(metadata, pageNumber).map(({ name }) => name[language]);
  return (
    <View style={[styles.page, { width, height }]} testID={`page-${pageNumber}`}>
      <View style={[styles.header, { width: layout.lineWidth, height: marginHeight }]}>
        <MarginText text={formatJuz(juzNumber)} />
        <MarginText text={joinDetails(surahNames)} />
      </View>
      {isOpeningPage(pageNumber) && <OpeningOrnaments layout={layout} />}
      {layout.banners.map(({ surah, y }) => (
        <View key={surah.number} style={[styles.banner, { top: y, height: layout.lineHeight }]}>
          <SurahBanner
            surah={surah}
            width={layout.lineWidth}
            height={layout.lineHeight * BANNER_HEIGHT_RATIO}
          />
        </View>
      ))}
      <AyahTargets layout={layout} pageWidth={width} {...selection} />
      <View aria-hidden style={styles.text}>
        <Canvas style={{ width, height }}>
          <Picture picture={layout.picture} />
        </Canvas>
      </View>
      <View style={[styles.footer, { height: marginHeight }]}>
        <MarginText text={formatNumber(pageNumber)} />
      </View>
    </View>
  );
});

function MarginText({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" font="medium" color="accent" allowFontScaling={false}>
      {text}
    </Text>
  );
}

function AyahTargets({
  layout: { ayahAreas, lineHeight },
  pageWidth,
  ...selection
}: AyahSelection & { layout: PageLayout; pageWidth: number }): ReactNode {
  const { direction } = useTheme();
  return ayahAreas.map(({ ayahId, x, y, width }, index) => {
    const start = direction === 'rtl' ? pageWidth - x - width : x;
    return (
      <AyahTarget
        key={index}
        ayahId={ayahId}
        isContinuation={ayahAreas[index - 1]?.ayahId === ayahId}
        style={[styles.ayah, { start, top: y, width, height: lineHeight }]}
        {...selection}
      />
    );
  });
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'space-between' },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  footer: { justifyContent: 'center' },
  banner: { position: 'absolute', width: '100%', justifyContent: 'center' },
  ayah: { position: 'absolute', borderRadius: SPACING.xs },
  text: { position: 'absolute', top: 0, start: 0, pointerEvents: 'none' },
});
