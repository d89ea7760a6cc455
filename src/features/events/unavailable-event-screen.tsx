import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import type { ReactNode } from 'react';

import { OrganizerGate } from '../../components/events';
import { Button, Screen, ScreenHeader, ScreenScrollView, StatusView } from '../../ui';

/** Replaces an event's screen while the organizer loads, if it failed, or if the event is gone. */
export function UnavailableEventScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <ScreenHeader title={t`Event`} />
      <OrganizerGate>
        <ScreenScrollView>
          <StatusView
            icon={CalendarXIcon}
            title={t`This event isn’t in your calendar`}
            message={t`It may have been deleted.`}
          >
            <Button label={t`Open the calendar`} onPress={() => router.dismissTo('/calendar')} />
          </StatusView>
        </ScreenScrollView>
      </OrganizerGate>
    </Screen>
  );
}
