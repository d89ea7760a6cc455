import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ALERT_SCENARIOS, saveAlert } from '../../../dev/scenarios/alerts';
import { advanceTime, pressButton, renderApp } from '../../../test/support/render-app';
import { returnToForeground } from '../../../test/support/runtime';

const MAGHRIB_REQUEST = {
  id: 'alert:2027-01-18:maghrib',
  instant: new Date('2027-01-18T17:28:00+03:00'),
  channel: 'adhan',
  title: 'It’s time for Maghrib',
  body: 'Maghrib at 5:28 PM in Riyadh',
  path: '/',
};
const REMINDER_REQUEST = { ...MAGHRIB_REQUEST, channel: 'reminder', path: '/timetable' };

/** Keeps the app open until the Maghrib alert is due. */
async function deliverMaghribAlert(scenario = {}) {
  const runtime = await renderApp({ now: '2027-01-18T17:27:59+03:00', ...scenario });
  await advanceTime(runtime, 1000);
  await act(async () => runtime.services.notifications.deliverDueRequests());
  return runtime.services;
}

async function launchByTap(request, localTime) {
  const { services } = await renderApp({
    now: `2027-01-18T${localTime}:00+03:00`,
    configureServices: ({ notifications }) => notifications.tapNotification(request),
  });
  return services;
}

describe('an alert in the foreground', () => {
  it('plays the adhan in the app instead of the system’s notification', async () => {
    const { audio, notifications } = await deliverMaghribAlert();

    expect(audio.playbacks.size).toBe(1);
    expect(notifications.deliveredById.size).toBe(0);
  });

  it('stops the adhan on Stop', async () => {
    const { audio } = await deliverMaghribAlert();

    await pressButton('Stop');

    expect(audio.playbacks.size).toBe(0);
  });

  it('removes the Stop control when the recording ends', async () => {
    const [playback] = (await deliverMaghribAlert()).audio.playbacks;

    await act(async () => playback.finishRecording());

    expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
  });

  it('shows the alert’s text when the adhan cannot be played', async () => {
    await deliverMaghribAlert(ALERT_SCENARIOS['alerts-adhan-failed']);

    expect(screen.getByText('It’s time for Maghrib')).toBeVisible();
  });

  it('stays silent on a muted phone', async () => {
    const [playback] = (await deliverMaghribAlert()).audio.playbacks;

    expect(playback.playsInSilentMode).toBe(false);
  });

  it('does not resume after the app was in the background', async () => {
    const { audio } = await deliverMaghribAlert();

    await returnToForeground();

    expect(audio.playbacks.size).toBe(0);
  });

  it('leaves a vibrating alert to the system', async () => {
    const { audio, notifications } = await deliverMaghribAlert({
      seedStores: (stores) => saveAlert(stores, 'maghrib', { mode: 'vibration' }),
    });

    expect(audio.playbacks.size).toBe(0);
    expect(notifications.deliveredById.size).toBe(1);
  });
});

describe('one sound at a time', () => {
  it('mutes a reminder that arrives during the adhan', async () => {
    const { notifications } = await deliverMaghribAlert();

    expect(notifications.foregroundHandler(REMINDER_REQUEST)).toBe('muted');
  });

  it('replaces the alert’s adhan with the preview', async () => {
    const { audio } = await deliverMaghribAlert({ path: '/alerts' });

    await pressButton('Play the adhan');

    expect([...audio.playbacks]).toMatchObject([{ playsInSilentMode: true }]);
  });

  it('dismisses the system’s adhan before the preview', async () => {
    const { notifications } = (await renderApp({ path: '/alerts' })).services;
    notifications.deliveredById.set(MAGHRIB_REQUEST.id, MAGHRIB_REQUEST);

    await pressButton('Play the adhan');

    expect(notifications.deliveredById.size).toBe(0);
  });
});

describe('a tap', () => {
  it.each([
    ['17:31', 1],
    ['17:40', 0],
  ])('at %s on the alert of 17:28 starts %i playbacks', async (localTime, expectedCount) => {
    const { audio } = await launchByTap(MAGHRIB_REQUEST, localTime);

    expect(audio.playbacks.size).toBe(expectedCount);
  });

  it('on a silent alert plays nothing', async () => {
    const { audio } = await launchByTap({ ...MAGHRIB_REQUEST, channel: 'silent' }, '17:29');

    expect(audio.playbacks.size).toBe(0);
  });

  it('opens the notification’s route from a cold start', async () => {
    await launchByTap(REMINDER_REQUEST, '17:29');

    expect(screen.getByRole('heading', { name: 'Monthly timetable' })).toBeVisible();
  });

  it.each(['/settings', '/settings/about'])('on an alert leads from %s to Home', async (path) => {
    const { services } = await renderApp({ path, now: '2027-01-18T18:00:00+03:00' });

    await act(async () => services.notifications.tapNotification(MAGHRIB_REQUEST));

    expect(screen.getByRole('timer')).toBeVisible();
    expect(router.canDismiss()).toBe(false);
  });
});
