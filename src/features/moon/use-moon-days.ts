import { useMemo, useState } from 'react';

import { useNow } from '../../components';
import { createRange, getElement } from '../../domain/math';
import { calculateMoonAppearance, type MoonAppearance } from '../../domain/moon';
import {
  addDays,
  convertToEpochDay,
  convertToInstant,
  getLocalDate,
  getLocalMinuteOfDay,
  type IsoDate,
} from '../../domain/time';
import { useSavedLocation } from '../../storage';

/** The moon on `date`, at the current time of day. */
export interface MoonDay {
  date: IsoDate;
  instant: Date;
  appearance: MoonAppearance;
}

interface MoonDays {
  today: IsoDate;
  /** Centered on `selectedDay`. */
  days: MoonDay[];
  selectedDay: MoonDay;
  selectDate: (date: IsoDate) => void;
}

/** `dayCount` must be odd. */
export function useMoonDays(dayCount: number): MoonDays {
  const { latitude, timeZone } = useSavedLocation();
  const now = useNow();
  const today = getLocalDate(now, timeZone);
  // Null follows today past midnight.
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const selectedDate = chosenDate ?? today;
  const centerIndex = (dayCount - 1) / 2;

  const days = useMemo(() => {
    const minuteOfDay = getLocalMinuteOfDay(now, timeZone);
    return createRange(dayCount).map((index) => {
      const date = addDays(selectedDate, index - centerIndex);
      const instant = convertToInstant(convertToEpochDay(date), minuteOfDay, timeZone);
      return { date, instant, appearance: calculateMoonAppearance(instant, latitude) };
    });
  }, [selectedDate, dayCount, centerIndex, now, timeZone, latitude]);

  return {
    today,
    days,
    selectedDay: getElement(days, centerIndex),
    selectDate: (date) => setChosenDate(date === today ? null : date),
  };
}
