import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { OrganizerError } from '../../components/events';
import { useOrganizer } from '../../storage';
import { Button, Screen, ScreenHeader, ScreenScrollView, StatusView, useTheme } from '../../ui';

/** Replaces an event's screen while the organizer loads, if it failed, or if the event is gone. */
export function UnavailableEventScreen(): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { status } = useOrganizer();
  return (
    <Screen>
      <ScreenHeader title={t`Event`} />
      <ScreenScrollView>
        {status === 'loading' && (
          <ActivityIndicator
            aria-label={t`Loading your events`}
            color={colors.primary}
            size="large"
            style={styles.indicator}
          />
        )}
        {status === 'failed' && <OrganizerError />}
        {status === 'ready' && (
          <StatusView
            icon={CalendarXIcon}
            title={t`This event isn’t in your calendar`}
            message={t`It may have been deleted.`}
          >
            <Button label={t`Open the calendar`} onPress={() => router.dismissTo('/calendar')} />
          </StatusView>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1 },
});
