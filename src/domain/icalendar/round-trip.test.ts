import fc from 'fast-check';

import { eventArbitrary } from '../../../test/support/exchange-arbitraries';
import {
  buildExpansionContext,
  exportText,
  importText,
  listEvents,
} from '../../../test/support/icalendar';
import { expandOccurrences, getWallInstant } from '../events';

const contextArbitrary = fc
  .tuple(
    fc.constantFrom('Asia/Riyadh', 'Europe/London', 'America/Toronto'),
    fc.integer({ min: -2, max: 2 }),
  )
  .map((parameters) => buildExpansionContext(...parameters));

function describeOccurrences(events, lastDate, context) {
  return expandOccurrences(events, '2024-01-01', lastDate, context).map(
    ({ event, startWallMinute, endWallMinute }) => ({
      title: event.title,
      notes: event.notes,
      isAllDay: event.time.kind === 'allDay',
      reminderMinutes: event.reminderMinutes.toSorted(),
      startMs: getWallInstant(startWallMinute, context.timeZone).getTime(),
      endMs: getWallInstant(endWallMinute, context.timeZone).getTime(),
    }),
  );
}

/** Returns a date just inside the period that is exported on 2027-01-18. */
function getLastComparedDate({ time }) {
  return time.kind === 'prayer' ? '2028-01-15' : '2037-01-17';
}

it('gives equal occurrences within the exported period after an export and an import', () => {
  fc.assert(
    fc.property(eventArbitrary, contextArbitrary, (event, context) => {
      const lastDate = getLastComparedDate(event);

      const entries = importText(exportText([event], context), { timeZone: context.timeZone });

      expect(describeOccurrences(listEvents(entries), lastDate, context)).toEqual(
        describeOccurrences([event], lastDate, context),
      );
    }),
    { numRuns: 200 },
  );
});

it('adds nothing when an export is imported on the same phone', () => {
  fc.assert(
    fc.property(eventArbitrary, (event) => {
      const entries = importText(exportText([event]), { existingIds: new Set([event.id]) });

      expect(listEvents(entries)).toEqual([]);
    }),
  );
});
