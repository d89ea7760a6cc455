import { getDefaultPrayerSettings, type PrayerSettings } from '../../src/domain/prayer';
import { createStores, type Settings, type Stores } from '../../src/storage';
import { FakeServices } from '../stand-ins';
import { RIYADH } from './locations';

/** A step that `npm run screenshots` performs on the element with `testId` before it captures. */
export type ScenarioAction =
  | { kind: 'press' | 'longPress' | 'scrollTo' | 'waitFor'; testId: string }
  | { kind: 'type'; testId: string; text: string };

/** A state of the phone. By default: set up in Riyadh, on Monday 2027-01-18 at 13:42. */
export interface Scenario {
  /** The route to open. */
  path?: string;
  /** The fixed instant, in ISO 8601 with an offset. */
  now?: string;
  /** Absent: the zone of the saved location. */
  phoneTimeZone?: string;
  settings?: Partial<Omit<Settings, 'prayer'>>;
  /** Applied over the defaults of the saved location's country. */
  prayerSettings?: Partial<PrayerSettings>;
  /** Writes the data that an earlier launch would have stored. */
  seedStores?: (stores: Stores) => void;
  /** Sets permissions and failures, after `seedStores`. */
  configureServices?: (services: FakeServices) => void;
  actions?: ScenarioAction[];
}

export type Scenarios = Record<string, Scenario>;

const DEFAULT_NOW = '2027-01-18T13:42:24+03:00';

/** Returns a simulated phone in the state of `scenario`, ready for `createAppRuntime`. */
export function createScenarioServices(scenario: Scenario): FakeServices {
  const location = scenario.settings?.location ?? RIYADH;
  const services = new FakeServices();
  services.clock.fixedInstant = new Date(scenario.now ?? DEFAULT_NOW);
  services.device.timeZone = scenario.phoneTimeZone ?? location.timeZone;

  const stores = createStores(services);
  stores.settings.updateState({
    location,
    prayer: { ...getDefaultPrayerSettings(location.countryCode), ...scenario.prayerSettings },
    methodCountryCode: location.countryCode,
    isOnboardingComplete: true,
    ...scenario.settings,
  });
  scenario.seedStores?.(stores);
  scenario.configureServices?.(services);
  return services;
}
