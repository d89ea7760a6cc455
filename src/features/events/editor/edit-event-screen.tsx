import { type ReactNode, useState } from 'react';

import { convertToDraft } from '../../../domain/events';
import { useSetting } from '../../../storage';
import { useRouteOccurrence, useRouteParameters } from '../route-parameters';
import { UnavailableEventScreen } from '../unavailable-event-screen';
import { EventEditor } from './event-editor';

export function EditEventScreen(): ReactNode {
  const calendar = useSetting('primaryCalendar');
  const { hijriAdjustmentDays } = useSetting('prayer');
  const { scope } = useRouteParameters();
  const storedOccurrence = useRouteOccurrence();
  // Saving can remove the stored occurrence while this screen is still visible.
  const [occurrence, setOccurrence] = useState(storedOccurrence);
  if (occurrence === null) {
    if (storedOccurrence !== null) {
      setOccurrence(storedOccurrence);
    }
    return <UnavailableEventScreen />;
  }
  const draft = convertToDraft(occurrence.event, calendar, hijriAdjustmentDays);
  return (
    <EventEditor
      initialDraft={scope === 'series' ? draft : { ...draft, date: occurrence.date, pattern: null }}
      target={{ occurrence, scope }}
    />
  );
}
