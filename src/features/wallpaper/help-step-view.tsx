import { useLingui } from '@lingui/react/macro';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ToggleLeftIcon } from 'phosphor-react-native/src/icons/ToggleLeft';
import { ToggleRightIcon } from 'phosphor-react-native/src/icons/ToggleRight';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../i18n';
import { createStylesHook, Icon, ICON_SIZE, RADIUS, RowGroup, SPACING, Text } from '../../ui';
import type { HelpStep, IllustrationRow } from './help-steps';

const BADGE_SIZE = 28;

const STATE_ICONS: Record<IllustrationRow['state'], ComponentProps<typeof Icon>> = {
  on: {
    glyph: ToggleRightIcon,
    color: 'primary',
    size: ICON_SIZE.large,
    weight: 'fill',
    isDirectional: true,
  },
  off: {
    glyph: ToggleLeftIcon,
    color: 'textSecondary',
    size: ICON_SIZE.large,
    weight: 'fill',
    isDirectional: true,
  },
  selected: { glyph: CheckIcon, color: 'primary', size: ICON_SIZE.small, weight: 'bold' },
  link: {
    glyph: CaretRightIcon,
    color: 'textSecondary',
    size: ICON_SIZE.small,
    isDirectional: true,
  },
};

export function HelpStepView({ step, number }: { step: HelpStep; number: number }): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  return (
    <View accessible style={styles.step}>
      <View style={styles.number}>
        <Text variant="label" font="semibold" color="onPrimary" isCentered allowFontScaling={false}>
          {formatNumber(number)}
        </Text>
      </View>
      <View style={styles.body}>
        <Text>{t(step.instruction)}</Text>
        <RowGroup style={styles.illustration}>
          {step.rows.map(({ icon, label, state }) => (
            <View key={label.id} style={styles.row}>
              <View style={styles.rowIcon}>
                <Icon glyph={icon} color="primary" size={ICON_SIZE.small} weight="fill" />
              </View>
              <Text variant="label" style={styles.rowLabel}>
                {t(label)}
              </Text>
              <Icon {...STATE_ICONS[state]} />
            </View>
          ))}
        </RowGroup>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  step: { flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.xs },
  number: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  body: { flex: 1, gap: SPACING.sm },
  illustration: { borderRadius: RADIUS.control, backgroundColor: colors.background },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingEnd: SPACING.md,
  },
  rowIcon: { padding: 6, borderRadius: SPACING.sm, backgroundColor: colors.primaryContainer },
  rowLabel: { flex: 1 },
}));
