import { act } from '@testing-library/react-native';

import { RIYADH } from '../../../dev/scenarios/locations';
import { getErrorMinutes } from '../../../test/support/local-time';
import { renderApp } from '../../../test/support/render-app';
import {
  returnToForeground,
  setAppState,
  startScenarioRuntime,
} from '../../../test/support/runtime';

const JEDDAH_POSITION = { latitude: 21.4858, longitude: 39.1925 };

it('plans nothing before the first frame', async () => {
  const { services } = startScenarioRuntime();

  await setAppState('active');

  expect(services.notifications.channelNames).toBeNull();
});

it('schedules at launch', async () => {
  const { services } = await renderApp();

  expect(services.notifications.scheduledRequests).toHaveLength(64);
});

it('extends the schedule on a return to the foreground', async () => {
  const { services } = await renderApp();
  services.clock.fixedInstant = new Date('2027-01-21T13:42:00+03:00');

  await returnToForeground();

  expect(services.notifications.scheduledRequests.at(-1).id).toBe('alert:2027-02-02:isha');
});

it('moves Maghrib from about 17:21 in Riyadh to about 17:57 when opened in Jeddah', async () => {
  const { services } = await renderApp({
    now: '2027-01-08T10:00:00+03:00',
    settings: { location: { ...RIYADH, mode: 'automatic' } },
  });
  const riyadhAlert = services.notifications.scheduledById.get('alert:2027-01-08:maghrib');
  services.location.result = { status: 'found', position: JEDDAH_POSITION };

  await returnToForeground();

  const jeddahAlert = services.notifications.scheduledById.get('alert:2027-01-08:maghrib');
  expect(getErrorMinutes(riyadhAlert.instant, 'Asia/Riyadh', '17:21')).toBeLessThanOrEqual(1);
  expect(getErrorMinutes(jeddahAlert.instant, 'Asia/Riyadh', '17:57')).toBeLessThanOrEqual(1);
});

it('renames the channels after a change of language', async () => {
  const { services, stores } = await renderApp();

  await act(async () => stores.settings.updateState({ language: 'ar' }));

  expect(services.notifications.channelNames.adhan).toBe('تنبيهات الأذان');
});

it('refreshes after a change of the phone’s zone', async () => {
  const { services } = await renderApp();
  const listScheduledRequests = jest.spyOn(services.notifications, 'listScheduledRequests');
  services.device.timeZone = 'Asia/Dubai';

  await setAppState('active');

  expect(listScheduledRequests).toHaveBeenCalledTimes(1);
});

it('does not refresh after a change of appearance', async () => {
  const { services, stores } = await renderApp();
  const listScheduledRequests = jest.spyOn(services.notifications, 'listScheduledRequests');

  await act(async () => stores.settings.updateState({ appearance: 'dark' }));

  expect(listScheduledRequests).not.toHaveBeenCalled();
});
