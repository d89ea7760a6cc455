import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabularCalendarNote, useToday } from '../../components';
import { OrganizerError } from '../../components/events';
import type { IsoDate } from '../../domain/time';
import { useOrganizer, usePhoneTimeZone } from '../../storage';
import { Deferred, GroupItem, Screen, ScreenList, SPACING } from '../../ui';
import { AgendaRow } from './agenda-row';
import { CalendarHeader } from './calendar-header';
import { DayFooter } from './day-footer';
import { DayHeading } from './day-heading';
import { MonthCard } from './month-card';
import { useAgenda } from './use-agenda';
import { useSelectedDate } from './use-selected-date';

export function CalendarScreen(): ReactNode {
  const today = useToday(usePhoneTimeZone());
  const [date, selectDate] = useSelectedDate(today);
  return (
    <Screen>
      <CalendarHeader date={date} onSelect={selectDate} />
      <Deferred>
        <MonthAndAgenda date={date} today={today} onSelect={selectDate} />{' '}
      </Deferred>
    </Screen>
  );
}

interface MonthAndAgendaProps {
  date: IsoDate;
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
}

function MonthAndAgenda({ date, today, onSelect }: MonthAndAgendaProps): ReactNode {
  const { status } = useOrganizer();
  // The grid marks a pressed day at once, and the list follows.
  const listDate = useDeferredValue(date);
  const items = useAgenda(listDate, today);
  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item, index }) => (
        <GroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          <AgendaRow item={item} date={listDate} today={today} />
        </GroupItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {status === 'failed' && <OrganizerError isCompact />}
          <MonthCard date={date} onSelect={onSelect} />
          <TabularCalendarNote date={date} />
          <DayHeading date={date} today={today} onSelect={onSelect} />
        </View>
      }
      ListFooterComponent={status === 'ready' ? <DayFooter date={listDate} items={items} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
