import { useLingui } from '@lingui/react/macro';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Offering } from '../../domain/premium';
import { useFormatter } from '../../i18n';
import { createStylesHook, Icon, RADIUS, SelectionMark, SPACING, Text, Touchable } from '../../ui';
import { usePlanText } from './plan-text';

interface PlanCardProps {
  offering: Offering;
  /** Null: no badge. */
  savingFraction: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanCard({
  offering,
  savingFraction,
  isSelected,
  isDisabled,
  onPress,
}: PlanCardProps): ReactNode {
  const styles = useStyles();
  const { name, price, detail } = usePlanText(offering);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      hasHaptic
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
      testID={offering.productId}
    >
      <SelectionMark isSelected={isSelected} />
      <View style={styles.content}>
        <View style={styles.description}>
          <View style={styles.nameLine}>
            <Text font="semibold">{name}</Text>
            {savingFraction !== null && <SavingBadge fraction={savingFraction} />}
          </View>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
        <Text variant="bodyLarge" font="semibold">
          {price}
        </Text>
      </View>
    </Touchable>
  );
}

/** Has the size of a `PlanCard`, so that nothing moves when the prices arrive. */
export function PlanCardSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.card}>
      <Icon glyph={CircleIcon} color="surfaceMuted" weight="fill" />
      <View style={styles.skeletonLines}>
        <View style={styles.skeletonLine} />
        <View style={[styles.skeletonLine, styles.skeletonDetail]} />
      </View>
      <View style={styles.skeletonLine} />
    </View>
  );
}

function SavingBadge({ fraction }: { fraction: number }): ReactNode {
  const { t } = useLingui();
  const percentage = useFormatter().formatPercent(fraction);
  return (
    <View style={useStyles().badge}>
      <Text variant="micro" font="semibold" color="onPrimary">{t`Save ${percentage}`}</Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selectedCard: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  description: { flexGrow: 1, flexShrink: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  skeletonLines: { flex: 1, gap: SPACING.sm },
  skeletonLine: {
    width: 72,
    height: 14,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  skeletonDetail: { width: 116, height: 10 },
}));
