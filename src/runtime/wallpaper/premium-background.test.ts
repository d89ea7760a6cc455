import { returnToForeground, setAppState } from '../../../test/support/runtime';
import {
  completeRefresh,
  renderTodayImage,
  waitForRefresh,
} from '../../../test/support/wallpaper-refresh';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('a premium background', () => {
  const config = { backgroundId: 'dunes', freeBackgroundId: 'dawn' };
  const grantPremium = ({ billing }) => billing.grantPremium();

  it('falls back to the last free one without Premium', async () => {
    const freeImage = await renderTodayImage({ config: { backgroundId: 'dawn' } });

    expect(await renderTodayImage({ config })).toEqual(freeImage);
  });

  it('is used with Premium', async () => {
    const freeImage = await renderTodayImage({ config });

    expect(await renderTodayImage({ config, configureServices: grantPremium })).not.toEqual(
      freeImage,
    );
  });

  it('is replaced in every image when Premium ends', async () => {
    const { services } = await completeRefresh({ config, configureServices: grantPremium });

    services.billing.check = { status: 'none' };
    await returnToForeground();
    await waitForRefresh();

    expect(services.lockScreen.writtenNames).toHaveLength(15);
  });

  describe('in the background task', () => {
    async function leaveAppUntil(date, wallpaperConfig) {
      const runtime = await completeRefresh({
        config: wallpaperConfig,
        configureServices: grantPremium,
      });
      await setAppState('background');
      await waitForRefresh();
      runtime.services.clock.fixedInstant = new Date(`${date}T15:00:00+03:00`);
      return runtime;
    }

    it('is kept after the offline grace period', async () => {
      const { services, refreshInBackground } = await leaveAppUntil('2027-01-26', config);

      await refreshInBackground();

      expect(services.lockScreen.writtenNames).not.toContain('2027-01-26');
    });

    it.each([
      [1, 'on the last day of the grace period', '2027-01-24', config],
      [0, 'earlier in the grace period', '2027-01-23', config],
      [0, 'while the refresh is off', '2027-01-24', { ...config, isDailyRefreshOn: false }],
      [0, 'while a free one is selected', '2027-01-24', { backgroundId: 'dawn' }],
    ])('causes %d entitlement check %s', async (expectedCount, _case, date, wallpaperConfig) => {
      const { services, refreshInBackground } = await leaveAppUntil(date, wallpaperConfig);
      const getEntitlement = jest.spyOn(services.billing, 'getEntitlement');

      await refreshInBackground();

      expect(getEntitlement).toHaveBeenCalledTimes(expectedCount);
    });

    it('does not block the refresh if the store never answers', async () => {
      const { services, refreshInBackground } = await leaveAppUntil('2027-01-24', config);
      services.billing.getEntitlement = () => new Promise(() => undefined);

      await Promise.all([refreshInBackground(), waitForRefresh()]);

      expect(services.lockScreen.writtenNames).toContain('2027-02-06');
    });
  });
});
