import { act, screen } from '@testing-library/react-native';

import { addReminder, enterTitle } from '../support/event-editor';
import { advanceTime, pressButton, renderApp, restartApp } from '../support/render-app';

/** At 13:40, saves an event for 14:00 with a reminder 15 minutes before. */
async function saveEventWithReminder() {
  const runtime = await renderApp({ path: '/calendar', now: '2027-01-18T13:40:00+03:00' });
  await pressButton('New event');
  enterTitle('Family visit');
  await addReminder('15 min before');
  await pressButton('Save');
  return runtime;
}

async function deliverAfter(runtime, durationMs) {
  await advanceTime(runtime, durationMs);
  return runtime.services.notifications.deliverDueRequests();
}

it('delivers the notification 15 minutes before the start', async () => {
  const runtime = await saveEventWithReminder();

  expect(await deliverAfter(runtime, 5 * 60_000)).toMatchObject([
    {
      instant: new Date('2027-01-18T13:45:00+03:00'),
      title: 'Family visit',
      body: 'In 15 minutes · 2:00 – 3:00\u00A0PM',
    },
  ]);
});

it('opens the event on a tap', async () => {
  const runtime = await saveEventWithReminder();
  const [request] = await deliverAfter(runtime, 5 * 60_000);

  await act(async () => runtime.services.notifications.tapNotification(request));

  expect(screen.getByRole('heading', { name: 'Family visit' })).toBeVisible();
});

it('opens the event on a tap that launches the app', async () => {
  const runtime = await saveEventWithReminder();
  const [request] = await deliverAfter(runtime, 5 * 60_000);
  screen.unmount();

  runtime.services.notifications.tapNotification(request);
  await restartApp(runtime);

  expect(screen.getByRole('heading', { name: 'Family visit' })).toBeVisible();
});
