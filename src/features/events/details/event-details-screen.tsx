import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { TabularCalendarNote } from '../../../components';
import type { EditScope, Occurrence } from '../../../domain/events';
import { closeScreen, Screen, ScreenHeader, ScreenScrollView } from '../../../ui';
import { ExportEventButton } from '../../backup';
import { useRouteOccurrence } from '../route-parameters';
import { UnavailableEventScreen } from '../unavailable-event-screen';
import { EventActions } from './event-actions';
import { EventProperties } from './event-properties';
import { OccurrenceCard } from './occurrence-card';
import { useDeleteEvent } from './use-delete-event';

export function EventDetailsScreen(): ReactNode {
  const { t } = useLingui();
  const deleteEvent = useDeleteEvent();
  const storedOccurrence = useRouteOccurrence();
  // Stays on the screen during the closing transition.
  const [deletedOccurrence, setDeletedOccurrence] = useState<Occurrence | null>(null);
  const occurrence = deletedOccurrence ?? storedOccurrence;
  if (occurrence === null) {
    return <UnavailableEventScreen />;
  }

  const deleteAndClose = (scope: EditScope): void => {
    if (deletedOccurrence === null && deleteEvent(occurrence, scope)) {
      setDeletedOccurrence(occurrence);
      closeScreen();
    }
  };

  return (
    <Screen>
      <ScreenHeader title={t`Event`}>
        <ExportEventButton eventId={occurrence.event.id} />
      </ScreenHeader>
      <ScreenScrollView>
        <OccurrenceCard occurrence={occurrence} />
        <TabularCalendarNote date={occurrence.date} />
        <EventProperties occurrence={occurrence} />
      </ScreenScrollView>
      <EventActions occurrence={occurrence} onDelete={deleteAndClose} />
    </Screen>
  );
}
