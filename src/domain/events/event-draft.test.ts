import { createEmptyDraft, getDraftTime, validateDraft } from './event-draft';

const DRAFT = { ...createEmptyDraft('2027-01-18', 'hijri', null), title: 'Dentist' };

it.each([
  ['a blank title', { title: ' \n' }, ['emptyTitle']],
  ['a title of 80 code points between spaces', { title: ` ${'🕌'.repeat(80)} ` }, []],
  ['a title of 81 code points', { title: 'م'.repeat(81) }, ['longTitle']],
  ['notes of 20,001 characters', { notes: 'a'.repeat(20_001) }, ['longNotes']],
  ['a duration of 367 days', { isAllDay: true, endDayOffset: 366 }, ['longDuration']],
  [
    'a series that ends on its first date',
    { pattern: { frequency: 'daily' }, untilDate: '2027-01-18' },
    [],
  ],
  [
    'a series that ends before its first weekday',
    { pattern: { frequency: 'weekly', weekdays: [5], firstWeekday: 0 }, untilDate: '2027-01-21' },
    ['untilBeforeStart'],
  ],
  ['the unused end date of a single event', { untilDate: '2020-01-01' }, []],
])('validates %s', (_name, changes, expectedErrors) => {
  expect(validateDraft({ ...DRAFT, ...changes }, 0)).toEqual(expectedErrors);
});

it.each([
  ['the next day if it is before the start', 0, 180],
  ['the chosen end date', 2, 1620],
])('puts the end on %s', (_name, endDayOffset, expectedMinutes) => {
  const time = getDraftTime({
    ...DRAFT,
    startMinuteOfDay: 22 * 60,
    endMinuteOfDay: 60,
    endDayOffset,
  });

  expect(time.durationMinutes).toBe(expectedMinutes);
});

it.each([
  [null, 9],
  [13 * 60 + 42, 14],
  [23 * 60 + 10, 23],
])('at minute %s of the day, starts a new event at hour %i', (currentMinuteOfDay, expectedHour) => {
  const draft = createEmptyDraft('2027-01-18', 'hijri', currentMinuteOfDay);

  expect(draft.startMinuteOfDay).toBe(expectedHour * 60);
});
