import { memo, type ReactNode } from 'react';

import { OccurrenceRow } from '../../components/events';
import type { IsoDate } from '../../domain/time';
import { OccasionRow } from '../occasions';
import { TaskRow } from '../tasks';
import type { AgendaItem } from './use-agenda';

interface AgendaRowProps {
  item: AgendaItem;
  date: IsoDate;
  today: IsoDate;
}

export const AgendaRow = memo(function AgendaRow({ item, date, today }: AgendaRowProps): ReactNode {
  switch (item.kind) {
    case 'occasion':
      return <OccasionRow occasion={item.occasion} />;
    case 'event':
      return <OccurrenceRow occurrence={item.occurrence} date={date} />;
    case 'task':
      return <TaskRow task={item.task} today={today} listDate={date} />;
  }
});
