import { saveAlert } from '../../../dev/scenarios/alerts';
import { MECCA } from '../../../dev/scenarios/locations';
import { startRuntime, startScenarioRuntime } from '../../../test/support/runtime';

const MAGHRIB_ID = 'alert:2027-01-18:maghrib';

async function startRefreshedRuntime(scenario = {}) {
  const runtime = startScenarioRuntime(scenario);
  await runtime.refreshInBackground();
  return { ...runtime, notifications: runtime.services.notifications };
}

function startOnPlatform(platform) {
  return startRefreshedRuntime({
    configureServices: ({ device }) => Object.assign(device, { platform }),
  });
}

describe('text', () => {
  it.each([
    [0, 'It’s time for Maghrib'],
    [-10, 'Maghrib in 10 minutes'],
    [5, 'Maghrib began 5 minutes ago'],
  ])('words an offset of %i as "%s", with the prayer’s own time', async (offsetMinutes, title) => {
    const { notifications } = await startRefreshedRuntime({
      seedStores: (stores) => saveAlert(stores, 'maghrib', { offsetMinutes }),
    });

    expect(notifications.scheduledById.get(MAGHRIB_ID)).toMatchObject({
      title,
      body: 'Maghrib at 5:28\u00A0PM in Riyadh',
    });
  });

  it('uses the user’s language and digits', async () => {
    const { notifications } = await startRefreshedRuntime({ settings: { language: 'ar' } });

    expect(notifications.scheduledById.get(MAGHRIB_ID)).toMatchObject({
      title: 'حان وقت صلاة المغرب',
      body: 'المغرب عند ٥:٢٨\u00A0م بتوقيت الرياض',
    });
  });

  it('names Friday’s Dhuhr Jumu’ah', async () => {
    const { notifications } = await startRefreshedRuntime();

    expect(notifications.scheduledById.get('alert:2027-01-22:dhuhr').title).toContain('Jumu’ah');
  });
});

describe('reconciliation', () => {
  it('schedules nothing during onboarding', async () => {
    const { notifications } = await startRefreshedRuntime({
      settings: { isOnboardingComplete: false },
    });

    expect(notifications.scheduledRequests).toEqual([]);
  });

  it('cancels the alerts of a prayer that is turned off', async () => {
    const { notifications, stores, refreshInBackground } = await startRefreshedRuntime();

    saveAlert(stores, 'maghrib', { mode: 'off' });
    await refreshInBackground();

    expect(notifications.scheduledRequests.filter(({ id }) => id.endsWith('maghrib'))).toEqual([]);
  });

  it.each(['ios', 'android'])('sends no unchanged request again on %s', async (platform) => {
    const { notifications, refreshInBackground } = await startOnPlatform(platform);
    const scheduleRequest = jest.spyOn(notifications, 'scheduleRequest');

    await refreshInBackground();

    expect(scheduleRequest).not.toHaveBeenCalled();
  });

  // Android: 3 alerts today, 300 in the next 60 days and the renewal notice.
  it.each([
    ['ios', 0],
    ['android', 304],
  ])('at a cold start on %s sends %i requests again', async (platform, expectedCount) => {
    const { notifications, services, dispose } = await startOnPlatform(platform);
    dispose();
    const scheduleRequest = jest.spyOn(notifications, 'scheduleRequest');

    await startRuntime(services).refreshInBackground();

    expect(scheduleRequest).toHaveBeenCalledTimes(expectedCount);
  });

  it('leaves only the last settings after a change in the middle of a refresh', async () => {
    const { notifications, stores, refreshInBackground } = await startRefreshedRuntime();
    const expected = await startRefreshedRuntime({ settings: { location: MECCA } });
    const { scheduleRequest } = notifications;
    jest.spyOn(notifications, 'scheduleRequest').mockImplementationOnce(async (request) => {
      stores.settings.saveLocation(MECCA);
      saveAlert(stores, 'asr', { offsetMinutes: 0, preAlertMinutes: null });
      // An overlapping refresh would end during this delay, before the outdated request is stored.
      await new Promise((resolve) => setImmediate(resolve));
      return scheduleRequest(request);
    });

    saveAlert(stores, 'asr', { offsetMinutes: -20, preAlertMinutes: 30 });
    await refreshInBackground();
    await new Promise((resolve) => setImmediate(resolve));

    expect(notifications.scheduledRequests).toEqual(expected.notifications.scheduledRequests);
  });

  it('keeps every alert scheduled while a refresh is interrupted', async () => {
    const { notifications, stores } = await startRefreshedRuntime();
    const interruption = new Promise((resolve) => {
      notifications.scheduleRequest = () => new Promise(resolve);
    });

    stores.settings.saveLocation(MECCA);
    await interruption;

    expect(notifications.scheduledRequests).toHaveLength(64);
  });

  it.each([
    ['17:33', true],
    ['17:50', false],
  ])('at %s keeps an undelivered alert of 17:28: %s', async (localTime, isKept) => {
    const { notifications, services, refreshInBackground } = await startOnPlatform('android');
    services.clock.fixedInstant = new Date(`2027-01-18T${localTime}:00+03:00`);

    await refreshInBackground();

    expect(notifications.scheduledById.has(MAGHRIB_ID)).toBe(isKept);
  });

  it('dismisses only the notifications that are over a day old', async () => {
    const { notifications, refreshInBackground } = await startRefreshedRuntime();
    notifications.deliveredById
      .set('old', { id: 'old', instant: new Date('2027-01-17T12:00:00+03:00') })
      .set('recent', { id: 'recent', instant: new Date('2027-01-18T12:00:00+03:00') });

    await refreshInBackground();

    expect([...notifications.deliveredById.keys()]).toEqual(['recent']);
  });
});

describe('failures', () => {
  it('schedules the other requests when one is rejected', async () => {
    const { notifications } = await startRefreshedRuntime({
      configureServices: (services) => services.notifications.rejectedIds.push(MAGHRIB_ID),
    });

    expect(notifications.scheduledRequests).toHaveLength(63);
  });

  it('cancels the earlier city’s alert when its replacement is rejected', async () => {
    const { notifications, stores, refreshInBackground } = await startRefreshedRuntime();
    notifications.rejectedIds = [MAGHRIB_ID];

    stores.settings.saveLocation(MECCA);
    await refreshInBackground();

    expect(notifications.scheduledById.has(MAGHRIB_ID)).toBe(false);
  });

  it('reports a refresh that throws, and still resolves', async () => {
    const { notifications, stores, refreshInBackground } = await startRefreshedRuntime();
    jest.spyOn(notifications, 'createChannels').mockImplementation(() => {
      throw new Error('The native module is unavailable');
    });

    await refreshInBackground();

    expect(stores.deliveryStatus.getState().problem).toEqual({ kind: 'schedulingFailed' });
  });
});
