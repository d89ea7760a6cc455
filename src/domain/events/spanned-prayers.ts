import { createRange } from '../math';
import { PRAYER_TIME_NAMES, type PrayerTimeName } from '../prayer';
import { convertToIsoDate, type IsoDate, MINUTES_PER_DAY } from '../time';
import { MAX_PRAYER_SHIFT_DAYS } from './expand-occurrences';
import type { ExpansionContext } from './expansion-context';
import { getWallDay, type Occurrence } from './occurrence';

interface SpannedPrayer {
  name: PrayerTimeName;
  date: IsoDate;
  wallMinute: number;
}

/** Returns the prayers that begin during a fixed-time occurrence of less than a day. */
export function listSpannedPrayers(
  { event, startWallMinute, endWallMinute }: Occurrence,
  context: ExpansionContext,
): SpannedPrayer[] {
  if (event.time.kind !== 'fixed' || event.time.durationMinutes >= MINUTES_PER_DAY) {
    return [];
  }
  const firstDay = getWallDay(startWallMinute) - MAX_PRAYER_SHIFT_DAYS;
  const lastDay = getWallDay(endWallMinute) + MAX_PRAYER_SHIFT_DAYS;
  const prayerNames = PRAYER_TIME_NAMES.filter((name) => name !== 'sunrise');
  return createRange(lastDay - firstDay + 1)
    .flatMap((index) =>
      prayerNames.map((name) => ({
        name,
        date: convertToIsoDate(firstDay + index),
        wallMinute: context.getPrayerWallMinute(firstDay + index, name, 0),
      })),
    )
    .filter(({ wallMinute }) => wallMinute >= startWallMinute && wallMinute < endWallMinute);
}
