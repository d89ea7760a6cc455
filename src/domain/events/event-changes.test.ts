import { FAMILY_VISIT } from '../../../dev/scenarios/sample-events';
import { buildContext, buildSeries, listDates } from '../../../test/support/events';
import { parseIsoDate } from '../time';
import { convertToDraft } from './draft-conversion';
import { planDeletion, planSave } from './event-changes';

const METADATA = { id: 'new', createdAt: 7, updatedAt: 7 };
const OCCURRENCE = { event: FAMILY_VISIT, date: '2027-02-17' };
const context = buildContext();

it('stores a deleted occurrence of a Hijri series as a Hijri date', () => {
  expect(planDeletion(OCCURRENCE, 'occurrence', 7, context)).toEqual({
    events: [{ ...FAMILY_VISIT, exceptions: [{ year: 1448, month: 9, day: 10 }], updatedAt: 7 }],
    deletedEventIds: [],
  });
});

it('deletes a series with its only occurrence', () => {
  const event = buildSeries('2027-01-18', {
    frequency: 'daily',
    until: parseIsoDate('2027-01-18'),
  });

  const changes = planDeletion({ event, date: '2027-01-18' }, 'occurrence', 7, context);

  expect(changes).toEqual({ events: [], deletedEventIds: [event.id] });
});

it('keeps the id and the creation time of an edited series', () => {
  const draft = { ...convertToDraft(FAMILY_VISIT, 'hijri', 0), title: 'Dinner' };

  const { changes } = planSave(
    draft,
    { occurrence: OCCURRENCE, scope: 'series' },
    METADATA,
    context,
  );

  expect(changes.events).toEqual([{ ...FAMILY_VISIT, title: 'Dinner', updatedAt: 7 }]);
});

it('replaces an edited occurrence with a single event', () => {
  const draft = { ...convertToDraft(FAMILY_VISIT, 'hijri', 0), date: '2027-02-18', pattern: null };

  const { changes } = planSave(
    draft,
    { occurrence: OCCURRENCE, scope: 'occurrence' },
    METADATA,
    context,
  );

  expect(changes.events).toMatchObject([
    { id: FAMILY_VISIT.id, exceptions: [{ year: 1448, month: 9, day: 10 }] },
    { id: 'new', start: { year: 2027, month: 2, day: 18 }, recurrence: null },
  ]);
});

it('restores the deleted dates of a series that an edit would leave empty', () => {
  const series = buildSeries(
    '2027-01-18',
    { frequency: 'daily' },
    { exceptions: [parseIsoDate('2027-01-18')] },
  );
  const draft = { ...convertToDraft(series, 'hijri', 0), untilDate: '2027-01-18' };

  const { event } = planSave(
    draft,
    { occurrence: { event: series }, scope: 'series' },
    METADATA,
    context,
  );

  expect(listDates(event, '2027-01-01', '2027-01-31')).toEqual(['2027-01-18']);
});
