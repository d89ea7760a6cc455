import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getOtherCalendar } from '../../domain/calendar';
import type { IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useSavedLocation, useSetting, useStores } from '../../storage';
import {
  ContentColumn,
  createStylesHook,
  Icon,
  ICON_SIZE,
  RADIUS,
  SIZE,
  SPACING,
  Text,
  Touchable,
} from '../../ui';

export function HomeHeader({ today }: { today: IsoDate }): ReactNode {
  return (
    <ContentColumn style={useStyles().header}>
      <DateSwitch today={today} />
      <LocationButton />
    </ContentColumn>
  );
}

function DateSwitch({ today }: { today: IsoDate }): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const { settings } = useStores();
  const styles = useStyles();
  const primaryCalendar = useSetting('primaryCalendar');
  const otherCalendar = getOtherCalendar(primaryCalendar);
  return (
    <Touchable
      accessibilityHint={t`Switches between the Hijri and Gregorian calendars`}
      hasHaptic
      onPress={() => settings.updateState({ primaryCalendar: otherCalendar })}
      style={styles.dates}
    >
      <View style={styles.primaryDate}>
        <Text role="heading" variant="headline" style={styles.shrinkable}>
          {formatDate(today, primaryCalendar, { includesYear: true })}
        </Text>
        <Icon glyph={ArrowsDownUpIcon} color="textSecondary" size={ICON_SIZE.small} />
      </View>
      <Text variant="caption" color="textSecondary">
        {formatDate(today, otherCalendar, { includesWeekday: true, includesYear: true })}
      </Text>
    </Touchable>
  );
}

function LocationButton(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { mode, name } = useSavedLocation();
  const cityName = name[useSetting('language')];
  return (
    <Touchable
      aria-label={t`Location: ${cityName}`}
      onPress={() => router.push('/settings/location')}
      style={styles.locationButton}
    >
      <View style={styles.locationPill}>
        <Icon
          glyph={mode === 'automatic' ? NavigationArrowIcon : MapPinIcon}
          size={ICON_SIZE.small}
          weight="fill"
        />
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.shrinkable}
        >
          {cityName}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  dates: { flex: 1, minHeight: SIZE.touchTarget, paddingStart: SPACING.xs },
  primaryDate: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  shrinkable: { flexShrink: 1 },
  locationButton: { maxWidth: '40%', minHeight: SIZE.touchTarget, justifyContent: 'center' },
  locationPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
}));
