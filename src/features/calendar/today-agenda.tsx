import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import type { ReactNode } from 'react';

import { useNow } from '../../components';
import { OrganizerError } from '../../components/events';
import { selectRelevantOccurrences } from '../../domain/events';
import { getLocalDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useOrganizer, usePhoneTimeZone } from '../../storage';
import { LinkRow, RowGroup } from '../../ui';
import { AgendaRow } from './agenda-row';
import { useAgenda } from './use-agenda';

const MAX_EVENT_COUNT = 4;
const MAX_TASK_COUNT = 3;

/** Today's events and tasks on Home. A full day shows some of them, and links to the rest. */
export function TodayAgenda(): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const { status } = useOrganizer();
  const timeZone = usePhoneTimeZone();
  const now = useNow();
  const today = getLocalDate(now, timeZone);
  const items = useAgenda(today, today);
  if (status === 'failed') {
    return <OrganizerError isCompact />;
  }

  const events = items.filter((item) => item.kind === 'event');
  const tasks = items.filter((item) => item.kind === 'task');
  const occurrences = events.map(({ occurrence }) => occurrence);
  const shownOccurrences = selectRelevantOccurrences(occurrences, MAX_EVENT_COUNT, now, timeZone);
  const shownItems = [
    ...events.filter(({ occurrence }) => shownOccurrences.includes(occurrence)),
    ...tasks.slice(0, MAX_TASK_COUNT),
  ];
  const count = events.length + tasks.length - shownItems.length;
  const countText = formatNumber(count);
  return (
    events.length + tasks.length > 0 && (
      <RowGroup testID="today-agenda">
        {shownItems.map((item) => (
          <AgendaRow key={item.key} item={item} date={today} today={today} />
        ))}
        {count > 0 && (
          <LinkRow
            icon={CalendarDotsIcon}
            title={t`${plural(count, { one: `${countText} more today`, other: `${countText} more today` })}`}
            onPress={() => router.navigate({ pathname: '/calendar', params: { date: today } })}
          />
        )}
      </RowGroup>
    )
  );
}
