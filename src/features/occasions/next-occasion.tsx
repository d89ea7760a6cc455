import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge, ToolTile } from '../../components';
import { type Occasion, selectNextOccasion } from '../../domain/occasions';
import { addDays, type IsoDate } from '../../domain/time';
import { OCCASION_TEXTS, useFormatter } from '../../i18n';
import { createStylesHook, Icon, ICON_SIZE, RADIUS, SPACING, Text, Touchable } from '../../ui';
import { OCCASION_ICONS } from './occasion-icons';
import { useUpcomingOccasions } from './use-upcoming-occasions';

/** The monthly White Days would hide the yearly occasions, and Home already shows a running Ramadan. */
function isShownOnHome({ key, firstDate }: Occasion, today: IsoDate): boolean {
  if (key === 'whiteDays') {
    return firstDate <= addDays(today, 1);
  }
  return key !== 'ramadan' || firstDate > today;
}

export function NextOccasionCard(): ReactNode {
  const { t } = useLingui();
  const { today, occasions, describeTiming } = useUpcomingOccasions();
  const styles = useStyles();
  const occasion = selectNextOccasion(
    occasions.filter((candidate) => isShownOnHome(candidate, today)),
    today,
  );
  return (
    <Touchable onPress={() => router.push('/occasions')} style={styles.card}>
      <Icon
        glyph={OCCASION_ICONS[occasion.key]}
        color="accent"
        size={ICON_SIZE.large}
        weight="duotone"
      />
      <View style={styles.text}>
        <Text variant="label" font="semibold">
          {t(OCCASION_TEXTS[occasion.key].name)}
        </Text>
        <Text variant="caption" color="accent">
          {describeTiming(occasion)}
        </Text>
      </View>
    </Touchable>
  );
}

export function OccasionsTile(): ReactNode {
  const { t } = useLingui();
  const { joinDetails } = useFormatter();
  const { today, occasions, describeTiming } = useUpcomingOccasions();
  const occasion = selectNextOccasion(occasions, today);
  return (
    <ToolTile
      href="/occasions"
      title={t`Occasions`}
      detail={joinDetails([t(OCCASION_TEXTS[occasion.key].name), describeTiming(occasion)])}
      emblem={<IconBadge icon={OCCASION_ICONS.ramadan} tone="accent" />}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentContainer,
  },
  text: { flex: 1 },
}));
