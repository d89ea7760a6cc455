import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { FlagBannerIcon } from 'phosphor-react-native/src/icons/FlagBanner';
import { ListIcon } from 'phosphor-react-native/src/icons/List';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BASMALAH_AYAH_ID, type KhatmaProgress, locateAyah } from '../../domain/quran';
import { useFormatter } from '../../i18n';
import { loadQuranMetadata, useQuranState } from '../../storage';
import {
  BrandCard,
  Chip,
  Icon,
  IconButton,
  ProgressBar,
  SIZE,
  SPACING,
  Text,
  Touchable,
} from '../../ui';
import { useKhatma } from './khatma/use-khatma';
import { openReader } from './open-reader';
import { useQuranLabels } from './use-quran-labels';

const EMBLEM_SIZE = 56;

function openContents(): void {
  router.navigate('/quran');
}

function openKhatma(): void {
  router.navigate('/quran/khatma');
}

/** Uses the metadata only, so that showing it does not load the text. */
export function QuranHeroCard({ hasIndexLink = true }: { hasIndexLink?: boolean }): ReactNode {
  const { t } = useLingui();
  const khatma = useKhatma();
  return (
    <BrandCard style={styles.card}>
      <ReadingLink />
      <View style={styles.footer}>
        {khatma ? (
          <KhatmaLink progress={khatma.progress} />
        ) : (
          <View style={styles.start}>
            <Chip title={t`Start a khatma`} icon={FlagBannerIcon} onPress={openKhatma} />
          </View>
        )}
        {hasIndexLink && (
          <IconButton icon={ListIcon} label={t`Quran index`} onPress={openContents} />
        )}
      </View>
    </BrandCard>
  );
}

function ReadingLink(): ReactNode {
  const { t } = useLingui();
  const { joinDetails, language } = useFormatter();
  const { formatAyah, formatPage } = useQuranLabels();
  const lastRead = useQuranState('lastRead');
  const ayahId = lastRead?.ayahId ?? BASMALAH_AYAH_ID;
  const { surah, ayahNumber, pageNumber } = locateAyah(loadQuranMetadata(), ayahId);
  return (
    <Touchable onPress={() => openReader(ayahId)} style={styles.reading}>
      <View style={styles.position}>
        <Text variant="caption" font="semibold" color="accent">
          {lastRead ? t`Continue reading` : t`Read the Quran`}
        </Text>
        <Text variant="title" font={language === 'ar' ? 'serif' : undefined}>
          {surah.name[language]}
        </Text>
        <Text variant="label" font="regular" color="textSecondary">
          {joinDetails([formatAyah(ayahNumber), formatPage(pageNumber)])}
        </Text>
      </View>
      {language === 'ar' ? (
        <Icon glyph={BookOpenTextIcon} color="accent" size={EMBLEM_SIZE} weight="duotone" />
      ) : (
        <Text aria-hidden allowFontScaling={false} font="serif" color="accent" style={styles.name}>
          {surah.name.ar}
        </Text>
      )}
    </Touchable>
  );
}

function KhatmaLink({ progress }: { progress: KhatmaProgress }): ReactNode {
  const { t } = useLingui();
  const { describePortion } = useQuranLabels();
  const percentText = useFormatter().formatPercent(progress.fraction);
  return (
    <Touchable onPress={openKhatma} style={styles.khatma}>
      <ProgressBar fraction={progress.fraction} color="accent" label={t`Khatma`} />
      <View style={styles.captions}>
        <Text variant="caption" font="medium">{t`Khatma ${percentText}`}</Text>
        <Text variant="caption" font="medium" style={styles.portion}>
          {describePortion(progress)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingBottom: SPACING.lg },
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  position: { flexGrow: 1, flexShrink: 1 },
  name: { fontSize: 40, lineHeight: 72 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  start: { flex: 1, alignItems: 'flex-start' },
  khatma: { flex: 1, minHeight: SIZE.touchTarget, justifyContent: 'flex-end', gap: SPACING.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  portion: { flexShrink: 1 },
});
