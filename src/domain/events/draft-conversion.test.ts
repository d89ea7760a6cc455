import fc from 'fast-check';

import { QURAN_CIRCLE } from '../../../dev/scenarios/sample-events';
import { createDateArbitrary, createEventArbitrary } from '../../../test/support/event-arbitraries';
import { buildSeries, listDates } from '../../../test/support/events';
import { parseIsoDate } from '../time';
import { applyDraft, convertToDraft, convertToEvent } from './draft-conversion';
import { createEmptyDraft } from './event-draft';

function editEvent(event, changes) {
  return applyDraft(
    event,
    { ...convertToDraft(event, 'hijri', 0), ...changes },
    event.updatedAt,
    0,
  );
}

it('leaves an event unchanged when its draft is unchanged', () => {
  fc.assert(
    fc.property(createEventArbitrary(createDateArbitrary('2020-01-01', 4000)), (event) => {
      expect(editEvent(event, {})).toEqual(event);
    }),
    { numRuns: 500 },
  );
});

it.each([
  ['a single event', null],
  ['a weekly series', QURAN_CIRCLE.recurrence],
])('keeps %s on its weekday when the Hijri adjustment changes', (_name, pattern) => {
  const draft = { ...createEmptyDraft('2027-01-18', 'hijri', null), pattern };

  const event = convertToEvent(draft, { id: 'event', createdAt: 0, updatedAt: 0 }, 0);

  expect(listDates(event, '2027-01-01', '2027-01-24', -1)).toEqual(['2027-01-18']);
});

it('keeps day 31 of a series that starts in a shorter month', () => {
  const event = editEvent(buildSeries('2027-02-31', { frequency: 'monthlyByDay' }), {
    title: 'Rent',
  });

  expect(listDates(event, '2027-02-01', '2027-03-31')).toEqual(['2027-02-28', '2027-03-31']);
});

describe('the deleted dates of a daily series', () => {
  const dailyEvent = buildSeries(
    '2027-01-18',
    { frequency: 'daily' },
    { exceptions: ['2027-01-19', '2027-02-18'].map(parseIsoDate) },
  );

  it.each([{ startMinuteOfDay: 0 }, { calendar: 'hijri' }])(
    'stay deleted after the change %j',
    (changes) => {
      const event = editEvent(dailyEvent, changes);

      expect(listDates(event, '2027-01-18', '2027-01-20')).toEqual(['2027-01-18', '2027-01-20']);
    },
  );

  it('delete no other date of their month when the series becomes monthly', () => {
    const event = editEvent(dailyEvent, { pattern: { frequency: 'monthlyByDay' } });

    expect(listDates(event, '2027-01-01', '2027-03-31')).toEqual(['2027-01-18', '2027-03-18']);
  });
});
