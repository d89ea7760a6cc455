import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import type { CalendarSystem } from '../../domain/calendar';
import { calculatePrayerDay } from '../../domain/prayer';
import type { IsoDate } from '../../domain/time';
import { useSavedLocation, useSetting } from '../../storage';
import {
  ContentColumn,
  createStylesHook,
  GroupItem,
  RADIUS,
  SwipeArea,
  useBottomPadding,
} from '../../ui';
import { DayRow } from './day-row';
import { HeaderRow } from './header-row';
import { TimetableNotes } from './timetable-notes';

const ROWS_ABOVE_TODAY = 2;

interface MonthTableProps {
  dates: IsoDate[];
  calendar: CalendarSystem;
  today: IsoDate;
  onSwipe: (step: 1 | -1) => void;
}

/** The times of `dates`, under a header that does not scroll. It opens at today's row or the first. */
export function MonthTable({ dates, calendar, today, onSwipe }: MonthTableProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const scrollViewRef = useRef<ScrollView>(null);
  const location = useSavedLocation();
  const settings = useSetting('prayer');
  const days = useMemo(
    () => dates.map((date) => calculatePrayerDay(date, location, settings)),
    [dates, location, settings],
  );

  useEffect(() => {
    if (!dates.includes(today)) {
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [dates, today]);

  function scrollToRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const y = Math.max(layout.y - ROWS_ABOVE_TODAY * layout.height, 0);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <>
      <ContentColumn style={styles.headerColumn}>
        <View aria-hidden style={styles.header}>
          <HeaderRow />
        </View>
      </ContentColumn>
      <ScrollView ref={scrollViewRef} tabIndex={0}>
        <ContentColumn style={bottomPadding}>
          <GroupItem isFirst={false} isLast>
            <SwipeArea onSwipe={onSwipe} testID="timetable-swipe">
              <View role="list" aria-label={t`Prayer times`}>
                {days.map((day) => (
                  <DayRow
                    key={day.date}
                    day={day}
                    calendar={calendar}
                    isToday={day.date === today}
                    onLayout={day.date === today ? scrollToRow : undefined}
                  />
                ))}
              </View>
            </SwipeArea>
          </GroupItem>
          <TimetableNotes days={days} />
        </ContentColumn>
      </ScrollView>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  headerColumn: { paddingBottom: 0 },
  header: {
    borderWidth: 1,
    borderColor: colors.border,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
