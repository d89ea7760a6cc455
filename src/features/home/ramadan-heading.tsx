import { useLingui } from '@lingui/react/macro';
import { StarAndCrescentIcon } from 'phosphor-react-native/src/icons/StarAndCrescent';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RamadanFast } from '../../domain/prayer';
import { useFormatter } from '../../i18n';
import { BRAND_COLORS, Icon, ICON_SIZE, RADIUS, SPACING, Text } from '../../ui';
import { StarGarland } from './star-garland';

/** The day of the fast, on a garland across the sky. */
export function RamadanHeading({ fast }: { fast: RamadanFast }): ReactNode {
  const { t } = useLingui();
  const dayNumber = useFormatter().formatNumber(fast.dayNumber);
  return (
    <View style={styles.heading}>
      <StarGarland />
      <View style={styles.badge}>
        <Icon glyph={StarAndCrescentIcon} color="accent" size={ICON_SIZE.small} weight="fill" />
        <Text variant="caption" font="semibold" color="accent" maxFontSizeMultiplier={1.4}>
          {fast.hasStarted ? t`Day ${dayNumber} of the fast` : t`Night ${dayNumber} of Ramadan`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', marginTop: -SPACING.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: BRAND_COLORS.gold,
    borderRadius: RADIUS.full,
    backgroundColor: BRAND_COLORS.deepGreen,
  },
});
