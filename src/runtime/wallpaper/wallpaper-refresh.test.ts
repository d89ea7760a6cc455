import { AppState, Keyboard } from 'react-native';

import { ISTANBUL } from '../../../dev/scenarios/locations';
import { buildEvent } from '../../../dev/scenarios/sample-events';
import { returnToForeground, setAppState, startRuntime } from '../../../test/support/runtime';
import {
  completeRefresh,
  IDLE_DELAY_MS,
  renderTodayImage,
  startRefresh,
  TODAY,
  waitForRefresh,
} from '../../../test/support/wallpaper-refresh';

const TOMORROW_INSTANT = new Date('2027-01-19T00:10:00+03:00');

beforeEach(() => {
  jest.useFakeTimers();
});

describe('images', () => {
  it('keeps 14 dated images and an undated one', async () => {
    const { services } = await completeRefresh();

    expect(services.lockScreen.listImageNames()).toEqual([
      ...Array.from({ length: 14 }, (_, index) => `2027-01-${18 + index}`),
      'undated',
    ]);
  });

  it('starts at the date of the phone’s zone', async () => {
    const { services } = await completeRefresh({ phoneTimeZone: 'Pacific/Kiritimati' });

    expect(services.lockScreen.listImageNames()[0]).toBe('2027-01-19');
  });

  it('writes nothing while the refresh is off', async () => {
    const { services, refreshInBackground } = startRefresh({ config: { isDailyRefreshOn: false } });

    await refreshInBackground();

    expect(services.lockScreen.writtenNames).toEqual([]);
  });

  it('renders nothing again after a restart', async () => {
    const { services, dispose } = await completeRefresh();

    dispose();
    startRuntime(services);
    await waitForRefresh();

    expect(services.lockScreen.writtenNames).toEqual([]);
  });

  it('renders again only the days that show a new event', async () => {
    const { services, stores } = await completeRefresh();

    stores.organizer.saveChanges({
      events: [buildEvent({ start: { year: 2027, month: 1, day: 19 } })],
    });
    await waitForRefresh();

    expect(services.lockScreen.writtenNames).toEqual([TODAY, '2027-01-19']);
  });

  it('renders a missing file again', async () => {
    const { services } = await completeRefresh();

    services.lockScreen.images.delete('2027-01-20');
    await returnToForeground();
    await waitForRefresh();

    expect(services.lockScreen.writtenNames).toEqual(['2027-01-20']);
  });

  it('replaces yesterday’s image with one for the new last day', async () => {
    const { services } = await completeRefresh();

    services.clock.fixedInstant = TOMORROW_INSTANT;
    await returnToForeground();
    await waitForRefresh();

    expect(services.lockScreen.writtenNames).toEqual(['2027-02-01']);
    expect(services.lockScreen.listImageNames()).not.toContain(TODAY);
  });

  it('deletes every image with outdated times before it renders the first', async () => {
    const { services, stores } = await completeRefresh();

    stores.settings.saveLocation(ISTANBUL);
    await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS);

    expect(services.lockScreen.listImageNames()).toEqual(['undated', TODAY]);
  });

  it('keeps an image with correct times until it is replaced', async () => {
    const { services, stores } = await completeRefresh();

    stores.wallpaper.updateState({ backgroundId: 'dawn' });
    await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS);

    expect(services.lockScreen.images.size).toBe(15);
  });

  it.each([
    ['after a run', 20 * IDLE_DELAY_MS],
    ['during a run', 2.5 * IDLE_DELAY_MS],
  ])('deletes every image at once when turned off %s', async (_moment, elapsedMs) => {
    const { services, stores } = startRefresh();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    stores.wallpaper.updateState({ isDailyRefreshOn: false });
    await jest.advanceTimersByTimeAsync(0);

    expect(services.lockScreen.listImageNames()).toEqual([]);
  });
});

describe('timing', () => {
  it.each(['active', 'background'])(
    'does not render during a launch in the state %s',
    async (appState) => {
      AppState.currentState = appState;
      const { services, stores } = startRefresh();

      await stores.organizer.loadRecords();
      await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS - 1);

      expect(services.lockScreen.writtenNames).toEqual([]);
    },
  );

  it('renders one image per idle period', async () => {
    const { services } = startRefresh();

    await jest.advanceTimersByTimeAsync(2 * IDLE_DELAY_MS);

    expect(services.lockScreen.writtenNames).toEqual([TODAY, '2027-01-19']);
  });

  it('restarts the idle period at a touch', async () => {
    const { services, stores } = startRefresh();

    await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS - 1);
    stores.touchEventCount.setState(1);
    await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS - 1);

    expect(services.lockScreen.writtenNames).toEqual([]);
  });

  it('does not render while the keyboard is open', async () => {
    const { services } = startRefresh();

    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS);

    expect(services.lockScreen.writtenNames).toEqual([]);
  });

  it('renders every image without a delay when the user leaves the app', async () => {
    const { services } = startRefresh();

    await setAppState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(services.lockScreen.images.size).toBe(15);
  });

  it('needs no timer in the background task', async () => {
    AppState.currentState = 'background';
    const { services, refreshInBackground } = startRefresh();

    await refreshInBackground();

    expect(services.lockScreen.images.size).toBe(15);
  });
});

describe('failures', () => {
  it('draws the dates and times if the database cannot be read', async () => {
    const expectedImage = await renderTodayImage({ config: { elements: ['dates', 'prayers'] } });

    const image = await renderTodayImage({
      configureServices: ({ database }) => (database.canOpen = false),
    });

    expect(image).toBeDefined();
    expect(image).toEqual(expectedImage);
  });

  it('tries again after a full disk', async () => {
    const { services } = await completeRefresh({
      configureServices: ({ lockScreen }) => (lockScreen.isDiskFull = true),
    });

    services.lockScreen.isDiskFull = false;
    await returnToForeground();
    await waitForRefresh();

    expect(services.lockScreen.images.size).toBe(15);
  });

  it('stops if a digest cannot be stored', async () => {
    const { services } = await completeRefresh({
      configureServices: ({ keyValueStore }) => (keyValueStore.isDiskFull = true),
    });

    await waitForRefresh();

    expect(services.lockScreen.writtenNames).toEqual([]);
  });
});

describe('lock screen', () => {
  const ANDROID = { configureServices: ({ device }) => (device.platform = 'android') };

  it('is not set on iOS', async () => {
    expect((await completeRefresh()).services.lockScreen.appliedImages).toEqual([]);
  });

  it('is set once per content on Android', async () => {
    const { lockScreen } = (await completeRefresh(ANDROID)).services;

    await returnToForeground();
    await waitForRefresh();

    expect(lockScreen.appliedImages).toEqual([lockScreen.images.get(TODAY)]);
  });

  it('gets the new date’s image from Android’s background task', async () => {
    const { services, refreshInBackground } = await completeRefresh(ANDROID);
    await setAppState('background');

    services.clock.fixedInstant = TOMORROW_INSTANT;
    await refreshInBackground();

    expect(services.lockScreen.appliedImages.at(-1)).toBe(
      services.lockScreen.images.get('2027-01-19'),
    );
  });

  it('gets the new date’s stored image also if the disk is full', async () => {
    const { services, refreshInBackground } = await completeRefresh(ANDROID);
    await setAppState('background');

    services.lockScreen.isDiskFull = true;
    services.clock.fixedInstant = TOMORROW_INSTANT;
    await refreshInBackground();

    expect(services.lockScreen.appliedImages.at(-1)).toBe(
      services.lockScreen.images.get('2027-01-19'),
    );
  });
});
