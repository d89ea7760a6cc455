import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { type AyahId, getPageFirstAyahId, locateAyah, type Surah } from '../../../domain/quran';
import { useFormatter } from '../../../i18n';
import { loadQuranMetadata } from '../../../storage';
import { BackdropSvg, createStarPath, Row, SPACING, Text, Touchable, useTheme } from '../../../ui';
import { openReader } from '../open-reader';
import { useQuranLabels } from '../use-quran-labels';

const BADGE_SIZE = 42;
const BADGE_PATH = createStarPath(BADGE_SIZE / 2, BADGE_SIZE / 2, BADGE_SIZE / 2 - 1);

interface NumberedRowProps {
  number: number;
  title: string;
  subtitle: string;
  firstAyahId: AyahId;
  children?: ReactNode;
}

function NumberedRow({ number, firstAyahId, ...row }: NumberedRowProps): ReactNode {
  const { formatNumber } = useFormatter();
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => openReader(firstAyahId)} style={styles.row}>
      <View style={styles.badge}>
        <BackdropSvg>
          <Path
            d={BADGE_PATH}
            fill={colors.accentContainer}
            stroke={colors.accent}
            strokeOpacity={0.4}
          />
        </BackdropSvg>
        <Text variant="caption" font="semibold" color="accent" isCentered allowFontScaling={false}>
          {formatNumber(number)}
        </Text>
      </View>
      <View style={styles.content}>
        <Row {...row} />
      </View>
    </Touchable>
  );
}

function PageLabel({ ayahId }: { ayahId: AyahId }): ReactNode {
  const { formatPage } = useQuranLabels();
  return (
    <Text variant="caption" color="textSecondary">
      {formatPage(locateAyah(loadQuranMetadata(), ayahId).pageNumber)}
    </Text>
  );
}

export function SurahRow({ surah }: { surah: Surah }): ReactNode {
  const { t } = useLingui();
  const { formatNumber, joinDetails, language } = useFormatter();
  const { ayahCount, firstAyahId, name } = surah;
  const countText = formatNumber(ayahCount);
  const details = [
    surah.isMeccan ? t`Meccan` : t`Medinan`,
    t`${plural(ayahCount, { one: `${countText} ayah`, other: `${countText} ayat` })}`,
  ];
  return (
    <NumberedRow
      number={surah.number}
      title={name[language]}
      subtitle={joinDetails(details)}
      firstAyahId={firstAyahId}
    >
      {language === 'ar' ? (
        <PageLabel ayahId={firstAyahId} />
      ) : (
        <Text aria-hidden variant="headline" font="serif" color="primary" style={styles.name}>
          {name.ar}
        </Text>
      )}
    </NumberedRow>
  );
}

export function JuzRow({ firstAyahId }: { firstAyahId: AyahId }): ReactNode {
  const { formatJuz, formatReference } = useQuranLabels();
  const { juzNumber } = locateAyah(loadQuranMetadata(), firstAyahId);
  return (
    <NumberedRow
      number={juzNumber}
      title={formatJuz(juzNumber)}
      subtitle={formatReference(firstAyahId)}
      firstAyahId={firstAyahId}
    >
      <PageLabel ayahId={firstAyahId} />
    </NumberedRow>
  );
}

export function PageRow({ pageNumber }: { pageNumber: number }): ReactNode {
  const { formatPage, formatReference } = useQuranLabels();
  const firstAyahId = getPageFirstAyahId(loadQuranMetadata(), pageNumber);
  return (
    <NumberedRow
      number={pageNumber}
      title={formatPage(pageNumber)}
      subtitle={formatReference(firstAyahId)}
      firstAyahId={firstAyahId}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.md },
  badge: { width: BADGE_SIZE, height: BADGE_SIZE, justifyContent: 'center' },
  content: { flex: 1, marginStart: -SPACING.xs },
  // Amiri needs a taller line than the English text around it.
  name: { lineHeight: 38 },
});
