import {
  buildEvent,
  FAMILY_VISIT,
  QURAN_CIRCLE,
  UMRAH_TRIP,
} from '../../../dev/scenarios/sample-events';
import { buildContext, buildSeries } from '../../../test/support/events';
import { parseIsoDate } from '../time';
import { searchEvents } from './search-events';

function searchDates(events, query) {
  return searchEvents(events, query, '2027-01-29', buildContext()).map(({ date }) => date);
}

it.each([
  ['QURAN', ['quran-circle']],
  ['coffee family', ['family-visit']],
  ['زياره الاهل', ['arabic']],
  ['coffee quran', []],
  [' % ', []],
])('matches the query "%s" against titles and notes', (query, expectedIds) => {
  const events = [FAMILY_VISIT, QURAN_CIRCLE, buildEvent({ id: 'arabic', title: 'زِيارة الأهل' })];

  const occurrences = searchEvents(events, query, '2027-01-18', buildContext());

  expect(occurrences.map(({ event }) => event.id)).toEqual(expectedIds);
});

it('lists upcoming events soonest first, then past events latest first', () => {
  const events = ['2026-01-01', '2028-01-01', '2027-01-01', '2027-06-01'].map((date) =>
    buildEvent({ id: date, start: parseIsoDate(date) }),
  );

  expect(searchDates(events, 'dentist')).toEqual([
    '2027-06-01',
    '2028-01-01',
    '2027-01-01',
    '2026-01-01',
  ]);
});

it('gives the last occurrence of a series that has ended', () => {
  const event = buildSeries('2026-01-05', {
    frequency: 'monthlyByDay',
    until: parseIsoDate('2026-03-31'),
  });

  expect(searchDates([event], 'dentist')).toEqual(['2026-03-05']);
});

it('gives an occurrence in progress rather than the next', () => {
  const event = buildSeries('2027-01-28', { frequency: 'yearly' }, { time: UMRAH_TRIP.time });

  expect(searchDates([event], 'dentist')).toEqual(['2027-01-28']);
});
