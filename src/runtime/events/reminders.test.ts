import { FAMILY_VISIT, UMRAH_TRIP } from '../../../dev/scenarios/sample-events';
import { startRuntime, startScenarioRuntime } from '../../../test/support/runtime';
import { createRange } from '../../domain/math';

const SINGLE_VISIT = {
  ...FAMILY_VISIT,
  start: { year: 1448, month: 8, day: 20 },
  recurrence: null,
};

function startWithEvents(events, settings) {
  return startScenarioRuntime({
    settings,
    seedStores: ({ organizer }) => organizer.saveChanges({ events }),
  });
}

async function listReminderBodies(runtime) {
  await runtime.refreshInBackground();
  return runtime.services.notifications.scheduledRequests
    .filter(({ channel }) => channel === 'reminder')
    .filter(({ path }) => path.startsWith('/events/'))
    .map(({ body }) => body.replaceAll('\u00A0', ' '));
}

it.each([
  ['Starting now · 7:30 – 9:00 PM', SINGLE_VISIT, 0],
  ['In 1 hour 30 minutes · 7:30 – 9:00 PM', SINGLE_VISIT, 90],
  ['Tomorrow · 7:30 – 9:00 PM', SINGLE_VISIT, 1440],
  ['Thursday, 20 Sha’ban · 7:30 – 9:00 PM', SINGLE_VISIT, 7 * 1440],
  ['Today · All day · 20 – 22 Sha’ban', UMRAH_TRIP, 0],
])('schedules the body "%s"', async (expectedBody, event, minutesBefore) => {
  const runtime = startWithEvents([{ ...event, reminderMinutes: [minutesBefore] }]);

  expect(await listReminderBodies(runtime)).toEqual([expectedBody]);
});

it('writes the body in Arabic with Arabic digits', async () => {
  const runtime = startWithEvents([{ ...SINGLE_VISIT, reminderMinutes: [10] }], { language: 'ar' });

  expect(await listReminderBodies(runtime)).toEqual(['بعد ١٠ دقائق، ٧:٣٠ – ٩:٠٠ م']);
});

it('cancels the reminders of a deleted event', async () => {
  const runtime = startWithEvents([UMRAH_TRIP]);
  await runtime.refreshInBackground();

  runtime.stores.organizer.saveChanges({ deletedEventIds: [UMRAH_TRIP.id] });

  expect(await listReminderBodies(runtime)).toEqual([]);
});

it('schedules the reminder of an event on the last page of a large database', async () => {
  const otherEvents = createRange(600).map((index) => ({
    ...UMRAH_TRIP,
    id: `a${index}`,
    reminderMinutes: [],
  }));

  expect(await listReminderBodies(startWithEvents([...otherEvents, UMRAH_TRIP]))).toHaveLength(1);
});

it('keeps the scheduled reminders if the database cannot be opened', async () => {
  const runtime = startWithEvents([UMRAH_TRIP]);
  await runtime.refreshInBackground();
  runtime.dispose();

  runtime.services.database.canOpen = false;

  expect(await listReminderBodies(startRuntime(runtime.services))).toHaveLength(1);
});
