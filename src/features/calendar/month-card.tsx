import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { MonthGrid } from '../../components';
import { addMonths, getMonthBounds } from '../../domain/calendar';
import { findEventDates } from '../../domain/events';
import { listOccasions, type Occasion } from '../../domain/occasions';
import { type IsoDate, listDates } from '../../domain/time';
import { useExpansionContext, useOrganizer, useSetting } from '../../storage';
import { Card, SPACING, SwipeArea } from '../../ui';

/** Marking all of Ramadan would color a whole month and hide its last ten nights. */
function listMarkedDates({ key, firstDate, lastDate }: Occasion): IsoDate[] {
  return key === 'ramadan' ? [firstDate] : listDates(firstDate, lastDate);
}

function useMarkedDates(
  firstDate: IsoDate,
  lastDate: IsoDate,
): Record<'occasionDates' | 'entryDates', Set<IsoDate>> {
  const { events, tasks } = useDeferredValue(useOrganizer());
  const context = useExpansionContext();
  return useMemo(() => {
    const occasions = listOccasions(firstDate, lastDate, context.hijriAdjustmentDays);
    const taskDates = tasks.flatMap(({ dueDate, isDone }) => (isDone ? [] : (dueDate ?? [])));
    return {
      occasionDates: new Set(occasions.flatMap(listMarkedDates)),
      entryDates: new Set([...findEventDates(events, firstDate, lastDate, context), ...taskDates]),
    };
  }, [context, events, firstDate, lastDate, tasks]);
}

interface MonthCardProps {
  date: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export const MonthCard = memo(function MonthCard({ date, onSelect }: MonthCardProps): ReactNode {
  // The title names another month at once, and the grid follows.
  const calendar = useDeferredValue(useSetting('primaryCalendar'));
  const monthDate = useDeferredValue(date);
  const { hijriAdjustmentDays } = useSetting('prayer');
  const [firstDate, lastDate] = getMonthBounds(monthDate, calendar, hijriAdjustmentDays);
  const markedDates = useMarkedDates(firstDate, lastDate);
  return (
    <Card style={styles.card}>
      <SwipeArea
        onSwipe={(step) => onSelect(addMonths(date, step, calendar, hijriAdjustmentDays))}
        testID="month-swipe"
      >
        <MonthGrid
          monthDate={firstDate}
          calendar={calendar}
          selectedDate={date}
          onSelect={onSelect}
          {...markedDates}
        />
      </SwipeArea>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingVertical: SPACING.sm },
});
