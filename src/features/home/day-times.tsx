import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { convertToHijri, RAMADAN } from '../../domain/hijri';
import { calculatePrayerDay, listPrayerTimes, type PrayerTime } from '../../domain/prayer';
import { addDays, type IsoDate, MS_PER_MINUTE } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useIsForeground, useSavedLocation, useSetting } from '../../storage';
import { Card, Divider, SwipeArea } from '../../ui';
import { DayNotes } from './day-notes';
import { DayStepper } from './day-stepper';
import { PrayerRow, type PrayerRowStatus } from './prayer-row';
import type { HomeState } from './use-home-state';

/** The times of the next prayer's day, or of the day that the user stepped to. */
export function DayTimes({ now, today, period: { next }, fast }: HomeState): ReactNode {
  const { t } = useLingui();
  const { formatDuration } = useFormatter();
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  // A user who returns to the app must not take another day's times for today's.
  if (!useIsForeground() && selectedDate !== null) {
    setSelectedDate(null);
  }
  const date = selectedDate ?? next.day.date;
  const settings = useSetting('prayer');
  const day = calculatePrayerDay(date, useSavedLocation(), settings);
  const isRamadan = convertToHijri(date, settings.hijriAdjustmentDays).month === RAMADAN;

  function stepDate(dayCount: number): void {
    const steppedDate = addDays(date, dayCount);
    setSelectedDate(steppedDate === next.day.date ? null : steppedDate);
  }

  function getStatus({ name, instant }: PrayerTime): PrayerRowStatus {
    if (date === next.day.date && name === next.name) {
      return 'next';
    }
    return instant <= now ? 'past' : 'upcoming';
  }

  function getNote(time: PrayerTime): string | undefined {
    if (isRamadan && time.name === 'fajr') {
      return t`Suhoor ends`;
    }
    if (isRamadan && time.name === 'maghrib') {
      return t`Iftar`;
    }
    // The countdown follows the fast, so the next prayer's own interval moves to its row.
    if (fast !== null && getStatus(time) === 'next') {
      const duration = formatDuration((time.instant.getTime() - now.getTime()) / MS_PER_MINUTE);
      return t`in ${duration}`;
    }
    return undefined;
  }

  return (
    <>
      <Card>
        <DayStepper
          date={date}
          today={today}
          nextPrayerDate={next.day.date}
          onStep={stepDate}
          onReset={() => setSelectedDate(null)}
        />
        <Divider />
        <SwipeArea onSwipe={stepDate} testID="day-swipe">
          <View role="list" aria-label={t`Prayer times`} style={styles.list}>
            {listPrayerTimes(day).map((time) => (
              <PrayerRow
                key={time.name}
                time={time}
                status={getStatus(time)}
                note={getNote(time)}
              />
            ))}
          </View>
        </SwipeArea>
      </Card>
      <DayNotes day={day} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: 6 },
});
