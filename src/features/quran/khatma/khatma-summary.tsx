import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { KhatmaProgress } from '../../../domain/quran';
import { useFormatter } from '../../../i18n';
import { BrandCard, ProgressBar, SPACING, Text } from '../../../ui';

// Three figures fit on one row of the narrowest screen.
const MIN_FIGURE_WIDTH = 72;

function useLeadDescription(leadPageCount: number): string {
  const { t } = useLingui();
  const pageCount = Math.abs(leadPageCount);
  const countText = useFormatter().formatNumber(pageCount);
  if (leadPageCount === 0) {
    return t`On schedule`;
  }
  return leadPageCount > 0
    ? t`${plural(pageCount, { one: `${countText} page ahead`, other: `${countText} pages ahead` })}`
    : t`${plural(pageCount, { one: `${countText} page behind`, other: `${countText} pages behind` })}`;
}

export function KhatmaSummary({ progress }: { progress: KhatmaProgress }): ReactNode {
  const { t } = useLingui();
  const { formatPercent } = useFormatter();
  const leadDescription = useLeadDescription(progress.leadPageCount);
  return (
    <BrandCard style={styles.card}>
      <View style={styles.heading}>
        <Text variant="display">{formatPercent(progress.fraction)}</Text>
        <Text font="semibold" color="accent" style={styles.lead}>
          {leadDescription}
        </Text>
      </View>
      <ProgressBar fraction={progress.fraction} color="accent" label={t`Khatma`} />
      {progress.status !== 'overdue' && (
        <View style={styles.figures}>
          <Figure value={progress.remainingPageCount} label={t`Pages left`} />
          <Figure value={progress.remainingDayCount} label={t`Days left`} />
          <Figure value={progress.dailyPageCount} label={t`Pages a day`} />
        </View>
      )}
    </BrandCard>
  );
}

function Figure({ value, label }: { value: number; label: string }): ReactNode {
  const { formatNumber } = useFormatter();
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={[styles.figure, { flexBasis: MIN_FIGURE_WIDTH * fontScale }]}>
      <Text variant="headline">{formatNumber(value)}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  lead: { flexShrink: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.sm },
  figure: { flexGrow: 1 },
});
