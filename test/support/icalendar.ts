import { RIYADH } from '../../dev/scenarios/locations';
import { buildCalendarText } from '../../dev/scenarios/sample-calendars';
import { createExpansionContext, expandOccurrences } from '../../src/domain/events';
import { exportEvents, planImport } from '../../src/domain/icalendar';
import { getDefaultPrayerSettings } from '../../src/domain/prayer';
import { completeJob } from '../../src/domain/progress';

export const NOW = new Date('2027-01-18T10:00:00Z');

export function buildExpansionContext(timeZone = RIYADH.timeZone, hijriAdjustmentDays = 0) {
  const settings = { ...getDefaultPrayerSettings('SA'), hijriAdjustmentDays };
  return createExpansionContext(RIYADH, settings, timeZone);
}

/** Returns the import's entries. By default the phone is in Riyadh and has no events. */
export function importText(text, context = {}) {
  const defaults = {
    timeZone: RIYADH.timeZone,
    now: NOW,
    existingIds: new Set(),
    defaultTitle: 'Untitled',
  };
  return completeJob(planImport(text, { ...defaults, ...context })).flat();
}

/** Returns the entry of one VEVENT. It has a UID and a SUMMARY unless `lines` gives its own. */
export function importEvent(lines, context) {
  return importText(buildCalendarText([[...lines, 'UID:a', 'SUMMARY:Visit']]), context)[0];
}

export function listEvents(entries) {
  return [entries].flat().flatMap(({ events = [] }) => events);
}

function listOccurrences(entries, lastDate = '2045-12-31') {
  return expandOccurrences(listEvents(entries), '1990-01-01', lastDate, buildExpansionContext());
}

export function listDates(entries, lastDate) {
  return listOccurrences(entries, lastDate).map(({ date }) => date);
}

/** Returns each start on the phone's clock, as "2027-01-18T09:00". */
export function listStarts(entries, lastDate) {
  return listOccurrences(entries, lastDate).map(({ startWallMinute }) =>
    new Date(startWallMinute * 60_000).toISOString().slice(0, 16),
  );
}

export function exportText(events, context = buildExpansionContext()) {
  return completeJob(exportEvents(events, context, NOW));
}
