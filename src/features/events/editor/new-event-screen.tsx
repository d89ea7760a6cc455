import type { ReactNode } from 'react';

import { useNow } from '../../../components';
import { createEmptyDraft } from '../../../domain/events';
import { getLocalDate, getLocalMinuteOfDay } from '../../../domain/time';
import { useOrganizer, usePhoneTimeZone, useSetting } from '../../../storage';
import { useRouteParameters } from '../route-parameters';
import { UnavailableEventScreen } from '../unavailable-event-screen';
import { EventEditor } from './event-editor';

export function NewEventScreen(): ReactNode {
  const now = useNow();
  const timeZone = usePhoneTimeZone();
  const calendar = useSetting('primaryCalendar');
  const today = getLocalDate(now, timeZone);
  const date = useRouteParameters().date ?? today;
  if (useOrganizer().status === 'failed') {
    return <UnavailableEventScreen />;
  }
  const currentMinuteOfDay = date === today ? getLocalMinuteOfDay(now, timeZone) : null;
  return (
    <EventEditor
      initialDraft={createEmptyDraft(date, calendar, currentMinuteOfDay)}
      target={null}
    />
  );
}
