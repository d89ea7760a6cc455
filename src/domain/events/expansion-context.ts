import {
  calculatePrayerDay,
  type PrayerLocation,
  type PrayerSettings,
  type PrayerTimeName,
} from '../prayer';
import {
  convertToIsoDate,
  getUtcOffsetMinutes,
  type IsoDate,
  MINUTES_PER_DAY,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../time';

/** The settings that turn an event into occurrences. It caches prayer times, so reuse it. */
export interface ExpansionContext {
  /** The phone's zone. */
  timeZone: string;
  hijriAdjustmentDays: number;
  /** A cached `convertToIsoDate`, which would otherwise be most of an expansion's cost. */
  getIsoDate: (epochDay: number) => IsoDate;
  /** Returns the wall minute that is `offsetMinutes` after a prayer of the saved location's date. */
  getPrayerWallMinute: (epochDay: number, prayer: PrayerTimeName, offsetMinutes: number) => number;
}

function memoizeByDay<Value>(calculateValue: (epochDay: number) => Value): typeof calculateValue {
  const values = new Map<number, Value>();
  return (epochDay) => {
    let value = values.get(epochDay);
    if (value === undefined) {
      value = calculateValue(epochDay);
      values.set(epochDay, value);
    }
    return value;
  };
}

export function createExpansionContext(
  location: PrayerLocation,
  settings: PrayerSettings,
  timeZone: string,
): ExpansionContext {
  const getPrayerDay = memoizeByDay((epochDay) =>
    calculatePrayerDay(convertToIsoDate(epochDay), location, settings),
  );
  // Null for a UTC day that contains a transition.
  const getConstantUtcOffset = memoizeByDay((epochDay) => {
    const offset = getUtcOffsetMinutes(epochDay * MS_PER_DAY, timeZone);
    return offset === getUtcOffsetMinutes((epochDay + 1) * MS_PER_DAY, timeZone) ? offset : null;
  });
  return {
    timeZone,
    hijriAdjustmentDays: settings.hijriAdjustmentDays,
    getIsoDate: memoizeByDay(convertToIsoDate),
    getPrayerWallMinute: (epochDay, prayer, offsetMinutes) => {
      const epochMinute = getPrayerDay(epochDay)[prayer].getTime() / MS_PER_MINUTE + offsetMinutes;
      const utcOffsetMinutes =
        getConstantUtcOffset(Math.floor(epochMinute / MINUTES_PER_DAY)) ??
        getUtcOffsetMinutes(epochMinute * MS_PER_MINUTE, timeZone);
      // Offsets from before standard time have a fraction of a minute.
      return Math.floor(epochMinute + utcOffsetMinutes);
    },
  };
}
