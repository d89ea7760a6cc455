import { screen } from '@testing-library/react-native';

import { ALERT_SCENARIOS, saveAlert } from '../../../dev/scenarios/alerts';
import { pressButton, pressControl, renderApp, restartApp } from '../../../test/support/render-app';
import { returnToForeground } from '../../../test/support/runtime';

const FAJR_ID = 'alert:2027-01-19:fajr';

async function openScenario(name) {
  return (await renderApp(ALERT_SCENARIOS[name])).services;
}

describe('editing', () => {
  it('opens at the prayer that was pressed on Home', async () => {
    await renderApp();

    await pressButton('Alert for Asr: Adhan');

    expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/^Asr/);
  });

  it('opens at Fajr for a link with no valid prayer', async () => {
    await renderApp({ path: '/alerts?prayer=sunrise' });

    expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/^Fajr/);
  });

  it('shows a saved mode on Home after a restart', async () => {
    const runtime = await renderApp({ path: '/alerts' });
    await pressControl('radio', 'Vibrate');
    await pressButton('Save');

    await restartApp(runtime);

    expect(screen.getByRole('button', { name: 'Alert for Fajr: Vibrate' })).toBeVisible();
  });

  it('moves the alert by the offset, and not the time on Home', async () => {
    const { services } = await renderApp({ path: '/alerts' });

    await pressButton('Decrease Alert time');
    await pressButton('Save');

    expect(services.notifications.scheduledById.get(FAJR_ID).instant).toEqual(
      new Date('2027-01-19T05:17:00+03:00'),
    );
    expect(screen.getByLabelText('Fajr, 5:18 AM')).toBeVisible();
  });

  it('limits the offset to 30 minutes', async () => {
    await renderApp({
      path: '/alerts',
      seedStores: (stores) => saveAlert(stores, 'fajr', { offsetMinutes: 30 }),
    });

    expect(screen.getByRole('button', { name: 'Increase Alert time' })).toBeDisabled();
  });

  it('schedules a pre-alert', async () => {
    const { services } = await renderApp({ path: '/alerts' });

    await pressButton(/^Early alert/);
    await pressControl('radio', '20 minutes before');
    await pressButton('Save');

    expect(services.notifications.scheduledById.get('preAlert:2027-01-19:fajr')).toMatchObject({
      channel: 'preAlert',
      title: 'Fajr in 20 minutes',
    });
  });

  it.each([
    ['fajr', 'Increase Alert time', /comes after Fajr has begun/],
    ['maghrib', 'Decrease Alert time', /comes before Maghrib/],
  ])('cautions that a moved %s alert can mislead a fast', async (prayer, button, expected) => {
    await renderApp({ path: `/alerts?prayer=${prayer}` });

    await pressButton(button);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('moves the adhan to the alarm channel on Android', async () => {
    const { notifications } = await openScenario('alerts-help-android');

    await pressControl('switch', /^Adhan at alarm volume/);
    await pressButton('Save');

    expect(notifications.scheduledById.get(FAJR_ID).channel).toBe('adhanAlarm');
  });

  it('asks before it discards a change', async () => {
    await renderApp({ path: '/alerts' });
    await pressControl('radio', 'Silent');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(screen.getByRole('button', { name: 'Alert for Fajr: Adhan' })).toBeVisible();
  });

  it('keeps the changes on screen when the write fails', async () => {
    const { services } = await renderApp({ path: '/alerts' });
    jest.spyOn(services.keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('The disk is full');
    });

    await pressControl('radio', 'Silent');
    await pressButton('Save');

    expect(screen.getByRole('radio', { name: 'Silent' })).toBeChecked();
  });
});

describe('preview', () => {
  it('stops when the screen closes', async () => {
    const { audio } = await openScenario('alerts-ready');
    await pressButton('Play the adhan');

    await pressButton('Back');

    expect(audio.playbacks.size).toBe(0);
  });

  it('says that the adhan cannot be played', async () => {
    await openScenario('alerts-preview-failed');

    await pressButton('Play the adhan');

    expect(screen.getByText(/^The adhan couldn’t be played/)).toBeVisible();
  });
});

describe('status', () => {
  it.each([
    ['alerts-ready', 'Scheduled until 22 Sha’ban'],
    ['alerts-all-off', 'Prayer alerts are off'],
    ['alerts-checking', 'Checking your alerts'],
    ['alerts-permission-blocked', 'Alerts are blocked'],
    ['alerts-channel-muted', '“Adhan alerts” is muted in your phone’s settings.'],
    ['alerts-scheduling-failed', 'Some alerts aren’t scheduled'],
    ['alerts-delivery-banner', 'Alerts are blocked'],
    ['alerts-help-ios', 'The mute switch silences it'],
  ])('in the scenario %s says "%s"', async (name, expectedText) => {
    await openScenario(name);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('is ready once the user grants the permission', async () => {
    await openScenario('alerts-permission-requestable');

    await pressButton('Allow');

    expect(screen.getByText('Alerts are ready')).toBeVisible();
  });

  it('is ready after a successful retry', async () => {
    const { notifications } = await openScenario('alerts-scheduling-failed');
    notifications.rejectedIds = [];

    await pressButton('Try again');

    expect(screen.getByText('Alerts are ready')).toBeVisible();
  });

  it('opens the app’s settings for a blocked permission', async () => {
    const { device } = await openScenario('alerts-permission-blocked');

    await pressButton('Open settings');

    expect(device.settingsOpenCount).toBe(1);
  });

  it.each([
    ['Open settings', 'adhan'],
    [/^Battery optimization/, 'batteryOptimization'],
    [/^Alarms and reminders/, 'exactAlarms'],
  ])('on Android, %s opens the system page %s', async (button, expectedPage) => {
    const { notifications } = await openScenario('alerts-channel-muted');

    await pressButton(button);

    expect(notifications.openedSettingsPages).toEqual([expectedPage]);
  });

  it('removes Home’s banner once the permission is granted in the system’s settings', async () => {
    const { notifications } = await openScenario('alerts-delivery-banner');
    notifications.permission = 'granted';

    await returnToForeground();

    expect(screen.queryByText('Alerts are blocked')).toBeNull();
  });
});

describe('test alert', () => {
  it('is the next notification, in the mode on screen', async () => {
    const { notifications } = await openScenario('alerts-ready');
    await pressControl('radio', 'Vibrate');

    await pressButton('Send a test alert');

    expect(notifications.scheduledRequests[0]).toMatchObject({
      title: 'Test alert',
      channel: 'vibration',
    });
  });

  it('stays within the capacity of iOS', async () => {
    const { notifications } = await openScenario('alerts-ready');

    await pressButton('Send a test alert');

    expect(notifications.scheduledRequests).toHaveLength(64);
  });
});
