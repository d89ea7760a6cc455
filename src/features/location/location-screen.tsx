import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimesPreview } from '../../components';
import { useFormatter } from '../../i18n';
import { useSavedLocation } from '../../storage';
import {
  RadioRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Section,
  SPACING,
  StarEmblem,
  Text,
} from '../../ui';
import { PositionFailureBanner } from './position-failure-banner';
import { useAutomaticLocation } from './use-automatic-location';
import { useRefreshFailure } from './use-refresh-failure';

const EMBLEM_SIZE = 104;

export function LocationScreen(): ReactNode {
  const { t } = useLingui();
  const { mode } = useSavedLocation();
  const { isLocating, failure: requestFailure, locatePhone } = useAutomaticLocation();
  const refreshFailure = useRefreshFailure();
  const failure = isLocating ? null : (requestFailure ?? refreshFailure);
  return (
    <Screen>
      <ScreenHeader title={t`Location`} />
      <ScreenScrollView>
        <LocationSummary />
        {failure && <PositionFailureBanner failure={failure} />}
        <Section
          footnote={t`Everything is worked out on your phone. Your location never leaves it.`}
        >
          <RowGroup role="radiogroup" aria-label={t`Location`}>
            <RadioRow
              icon={NavigationArrowIcon}
              title={t`Use my location`}
              subtitle={isLocating ? t`Finding your location…` : t`Follows you when you travel`}
              isSelected={mode === 'automatic'}
              onPress={locatePhone}
              testID="use-location"
            />
            <RadioRow
              icon={MapPinIcon}
              title={t`Choose a city`}
              subtitle={t`Stays until you change it`}
              isSelected={mode === 'manual'}
              onPress={() => router.push('/city-search')}
            />
          </RowGroup>
        </Section>
        <Section title={t`Today’s times`}>
          <TimesPreview />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

function LocationSummary(): ReactNode {
  const { t } = useLingui();
  const { formatDegrees, joinDetails, language } = useFormatter();
  const location = useSavedLocation();
  const latitude = formatDegrees(Math.abs(location.latitude), 2);
  const longitude = formatDegrees(Math.abs(location.longitude), 2);
  return (
    <View accessible style={styles.summary}>
      <View style={styles.emblem}>
        <StarEmblem icon={MapPinIcon} size={EMBLEM_SIZE} />
      </View>
      <Text variant="title" isCentered>
        {location.name[language]}
      </Text>
      <Text variant="label" font="regular" color="textSecondary" isCentered>
        {joinDetails([
          location.latitude >= 0 ? t`${latitude} N` : t`${latitude} S`,
          location.longitude >= 0 ? t`${longitude} E` : t`${longitude} W`,
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: SPACING.md },
  emblem: { alignItems: 'center', paddingVertical: SPACING.sm },
});
