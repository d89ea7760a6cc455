import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../i18n';
import { BrandCard, Card, RADIUS, SPACING, Text } from '../../../ui';

export interface LabeledCount {
  label: string;
  /** Null while it is unknown. */
  count: number | null;
}

interface SummaryCardProps {
  title: string;
  message: string;
  counts: LabeledCount[];
  children?: ReactNode;
}

export function SummaryCard({ title, message, counts, children }: SummaryCardProps): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <BrandCard style={styles.card}>
      <View style={styles.text}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="label" font="regular" color="textSecondary">
          {message}
        </Text>
      </View>
      <View style={styles.counts}>
        {counts.map(({ label, count }) => (
          <Card key={label} accessible style={styles.count}>
            <Text variant="headline" isCentered>
              {count === null ? '–' : formatNumber(count)}
            </Text>
            <Text variant="caption" isCentered>
              {label}
            </Text>
          </Card>
        ))}
      </View>
      {children}
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  text: { gap: SPACING.xs },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  count: {
    minWidth: '29%',
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
