import type { FakeLocation } from '../stand-ins/fake-location';
import type { FakeMotion } from '../stand-ins/fake-motion';
import { MECCA, TORONTO } from './locations';
import type { Scenario, Scenarios } from './scenario';

const AZIZIYAH = { latitude: 21.4036, longitude: 39.8747 };
const SACRED_MOSQUE = { latitude: 21.4232, longitude: 39.8255 };

export function buildCompassScenario(motion: Partial<FakeMotion>): Scenario {
  return {
    path: '/qibla',
    configureServices: (services) => Object.assign(services.motion, motion),
  };
}

function buildMeccaScenario(location: Partial<FakeLocation>): Scenario {
  return {
    path: '/qibla',
    settings: { location: MECCA },
    configureServices: (services) => {
      services.motion.position = MECCA;
      Object.assign(services.location, location);
    },
  };
}

export const QIBLA_SCENARIOS: Scenarios = {
  'qibla-turn': buildCompassScenario({ headingDegrees: 185 }),
  'qibla-aligned': buildCompassScenario({ headingDegrees: 243.8 }),
  'qibla-night-toronto': {
    ...buildCompassScenario({ headingDegrees: 170, position: TORONTO }),
    settings: { location: TORONTO },
  },
  'qibla-waiting': buildCompassScenario({ sensorState: 'silent' }),
  'qibla-low-accuracy': buildCompassScenario({ fieldScale: 1.5 }),
  'qibla-uncalibrated': buildCompassScenario({ fieldScale: 0 }),
  'qibla-no-magnetometer': buildCompassScenario({ sensorState: 'missing' }),
  'qibla-mecca-found': buildMeccaScenario({ result: { status: 'found', position: AZIZIYAH } }),
  'qibla-mecca-locating': buildMeccaScenario({ result: new Promise(() => undefined) }),
  'qibla-mecca-denied': buildMeccaScenario({ result: { status: 'denied' } }),
  'qibla-mecca-disabled': buildMeccaScenario({ result: { status: 'disabled' } }),
  'qibla-mecca-unavailable': buildMeccaScenario({ result: { status: 'unavailable' } }),
  'qibla-mecca-imprecise': buildMeccaScenario({
    result: { status: 'found', position: AZIZIYAH },
    accuracyMeters: 3000,
  }),
  'qibla-mecca-at-kaaba': buildMeccaScenario({
    result: { status: 'found', position: SACRED_MOSQUE },
  }),
};
