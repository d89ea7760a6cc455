import { screen } from '@testing-library/react-native';

import { CALENDAR_SCENARIOS } from '../../../dev/scenarios/calendar';
import { advanceTime, pressControl, renderApp } from '../../../test/support/render-app';

function listReminders({ services }) {
  return services.notifications.scheduledRequests.filter(
    (request) => request.channel === 'reminder',
  );
}

it.each([
  ['2027-01-18', 'Ramadan', 'In 21 days'],
  ['2027-01-20', 'White Days', 'Tomorrow'],
  ['2027-02-27', 'Last ten nights', 'Tonight'],
  ['2027-03-01', 'Last ten nights', 'Under way'],
  ['2027-03-09', 'Eid al-Fitr', 'Today'],
])('shows on Home, on %s, %s: %s', async (date, name, expectedTiming) => {
  await renderApp({ now: `${date}T10:00:00+03:00` });

  expect(screen.getByRole('button', { name })).toHaveTextContent(name + expectedTiming);
});

it('gives an occasion’s dates in both calendars', async () => {
  await renderApp({ path: '/occasions' });

  expect(screen.getByText('1 – 29 Ramadan · 8 February – 8 March')).toBeVisible();
});

it('names the weekday of a one-day occasion', async () => {
  await renderApp({ path: '/occasions' });
  expect(screen.getByText('Tuesday, 1 Shawwal · 9 March')).toBeVisible();
});

it('warns that the reminders cannot arrive while notifications are blocked', async () => {
  const runtime = await renderApp(CALENDAR_SCENARIOS['occasions-alerts-blocked']);
  await advanceTime(runtime, 5000);
  expect(screen.getByText('Alerts are blocked')).toBeVisible();
});

it('schedules no reminder by default', async () => {
  const runtime = await renderApp({ path: '/occasions' });

  await advanceTime(runtime, 5000);

  expect(listReminders(runtime)).toEqual([]);
});

it.each([
  ['Tomorrow: Ramadan', '2027-02-07'],
  ['Tonight: Last ten nights', '2027-02-27'],
])('schedules "%s" on the evening of %s once reminders are on', async (title, date) => {
  const runtime = await renderApp({ path: '/occasions', now: `${date}T10:00:00+03:00` });

  await pressControl('switch', 'Remind me the evening before');
  await advanceTime(runtime, 5000);

  const reminder = listReminders(runtime).find((request) => request.title === title);
  // 15:00 UTC is 18:00 in Riyadh.
  expect(reminder.instant.toISOString()).toMatch(`${date}T15:`);
});
