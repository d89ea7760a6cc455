import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getOtherCalendar } from '../../domain/calendar';
import type { IsoDate } from '../../domain/time';
import { useCityName, useFormatter } from '../../i18n';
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
  TYPE_SCALE,
} from '../../ui';
import { useIsStacked } from './use-is-stacked';

// A longer date, or any date in a narrower window, needs smaller type to stay on one line.
const MAX_HEADLINE_DATE_LENGTH = 20;
const MIN_HEADLINE_WINDOW_WIDTH = 360;

export function HomeHeader({ today }: { today: IsoDate }): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStacked();
  return (
    <ContentColumn style={[styles.header, !isStacked && styles.singleRowHeader]}>
      <View style={!isStacked && styles.dateCell}>
        <DateSwitch today={today} />
      </View>
      <View style={isStacked ? styles.stackedLocationCell : styles.locationCell}>
        <LocationButton />
      </View>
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
  const { width } = useWindowDimensions();
  const dateText = formatDate(today, primaryCalendar, { includesYear: true });
  const fitsHeadline =
    dateText.length <= MAX_HEADLINE_DATE_LENGTH && width >= MIN_HEADLINE_WINDOW_WIDTH;
  return (
    <Touchable
      accessibilityHint={t`Switches between the Hijri and Gregorian calendars`}
      hasHaptic
      onPress={() => settings.updateState({ primaryCalendar: otherCalendar })}
      style={styles.dates}
    >
      <View style={styles.primaryDate}>
        <Text
          role="heading"
          variant={fitsHeadline ? 'headline' : 'bodyLarge'}
          font="semibold"
          maxFontSizeMultiplier={TYPE_SCALE.headline.maxFontScale}
          style={styles.shrinkable}
        >
          {dateText}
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
  const { mode } = useSavedLocation();
  const cityName = useCityName();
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
  header: { gap: SPACING.sm, paddingTop: SPACING.xs },
  singleRowHeader: { flexDirection: 'row', alignItems: 'flex-start' },
  dateCell: { flex: 1 },
  locationCell: { maxWidth: '40%' },
  stackedLocationCell: { maxWidth: '100%', alignSelf: 'flex-start' },
  dates: { minHeight: SIZE.touchTarget, paddingStart: SPACING.xs },
  primaryDate: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  shrinkable: { flexShrink: 1 },
  locationButton: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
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
