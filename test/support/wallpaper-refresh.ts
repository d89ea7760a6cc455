import { startScenarioRuntime } from './runtime';
import { TINY_PIXEL_SIZE } from './wallpaper';

export const TODAY = '2027-01-18';
export const IDLE_DELAY_MS = 4000;

export function startRefresh({ config = {}, configureServices = jest.fn(), ...scenario } = {}) {
  return startScenarioRuntime({
    ...scenario,
    seedStores: ({ wallpaper }) => wallpaper.updateState({ isDailyRefreshOn: true, ...config }),
    configureServices: (services) => {
      services.lockScreen.pixelSize = TINY_PIXEL_SIZE;
      configureServices(services);
    },
  });
}

export function waitForRefresh() {
  return jest.advanceTimersByTimeAsync(20 * IDLE_DELAY_MS);
}

/** Returns a runtime whose images are all current, with an empty record of writes. */
export async function completeRefresh(options) {
  const runtime = startRefresh(options);
  await waitForRefresh();
  runtime.services.lockScreen.writtenNames = [];
  return runtime;
}

export async function renderTodayImage(options) {
  return (await completeRefresh(options)).services.lockScreen.images.get(TODAY);
}
