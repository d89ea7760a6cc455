import { RIYADH } from '../../dev/scenarios/locations';
import { buildEvent } from '../../dev/scenarios/sample-events';
import { createExpansionContext, expandOccurrences } from '../../src/domain/events';
import { getDefaultPrayerSettings } from '../../src/domain/prayer';
import { parseIsoDate } from '../../src/domain/time';

export function buildContext({ location = RIYADH, timeZone, hijriAdjustmentDays = 0 } = {}) {
  const settings = { ...getDefaultPrayerSettings(location.countryCode), hijriAdjustmentDays };
  return createExpansionContext(location, settings, timeZone ?? location.timeZone);
}

/** `clockTime` is "HH:mm". */
export function buildFixedTime(clockTime, durationMinutes) {
  const [hour, minute] = clockTime.split(':').map(Number);
  return { kind: 'fixed', startMinuteOfDay: hour * 60 + minute, durationMinutes };
}

/** `startDate` is "YYYY-MM-DD" in the calendar of the series. */
export function buildSeries(startDate, recurrence, overrides = {}) {
  return buildEvent({
    start: parseIsoDate(startDate),
    recurrence: { interval: 1, until: null, ...recurrence },
    ...overrides,
  });
}

export function listDates(event, firstDate, lastDate, hijriAdjustmentDays = 0) {
  const context = buildContext({ hijriAdjustmentDays });
  return expandOccurrences([event], firstDate, lastDate, context).map(({ date }) => date);
}

/** Returns "YYYY-MM-DDTHH:mm". */
export function formatWallMinute(wallMinute) {
  return new Date(wallMinute * 60_000).toISOString().slice(0, 16);
}
