import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MECCA } from '../../../dev/scenarios/locations';
import { buildCompassScenario, QIBLA_SCENARIOS } from '../../../dev/scenarios/qibla';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/render-app';
import { returnToForeground, setAppState } from '../../../test/support/runtime';
import * as compassDialModule from './compass-dial';

const NORTH_OF_KAABA = { status: 'found', position: { latitude: 21.45, longitude: 39.8262 } };

async function openQibla(scenario) {
  const runtime = await renderApp(scenario);
  await advanceTime(runtime, 1000);
  return runtime;
}

const queryDialPart = (testId) => screen.queryByTestId(testId, { includeHiddenElements: true });

describe('the compass', () => {
  it.each(['From true north: 244°', 'To the Kaaba: 790 km', 'Accuracy: Good'])(
    'shows "%s" in Riyadh',
    async (label) => {
      await openQibla(QIBLA_SCENARIOS['qibla-turn']);

      expect(screen.getByLabelText(label)).toBeVisible();
    },
  );

  it.each([
    [204, 'Turn right 40°'],
    [4, 'Turn left 120°'],
    [242, 'You are facing the Qibla'],
  ])('at a heading of %d° says "%s"', async (headingDegrees, expectedText) => {
    await openQibla(buildCompassScenario({ headingDegrees }));

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('applies the declination of the saved location', async () => {
    await openQibla(QIBLA_SCENARIOS['qibla-night-toronto']);

    expect(screen.getByText('Turn left 115°')).toBeVisible();
  });

  it('announces only the final instruction of a turn', async () => {
    const runtime = await openQibla(buildCompassScenario({ headingDegrees: 204 }));
    AccessibilityInfo.announceForAccessibility.mockClear();

    runtime.services.motion.headingDegrees = 223.8;
    await advanceTime(runtime, 200);
    await advanceTime(runtime, 600);
    await advanceTime(runtime, 1000);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Turn right 20°']]);
  });

  it('does not render for the samples of a phone at rest', async () => {
    const renderDial = jest.spyOn(compassDialModule, 'CompassDial');
    const runtime = await openQibla(QIBLA_SCENARIOS['qibla-turn']);
    renderDial.mockClear();

    await advanceTime(runtime, 3000);

    expect(renderDial).not.toHaveBeenCalled();
  });

  it.each([
    ['qibla-waiting', 'Starting the compass…'],
    ['qibla-low-accuracy', 'Calibrate the compass'],
    ['qibla-uncalibrated', 'Calibrate the compass'],
    ['qibla-no-magnetometer', '244° from true north'],
    ['qibla-mecca-locating', 'Finding your precise location…'],
    ['qibla-mecca-denied', /Allow the app to use your location/],
    ['qibla-mecca-disabled', /Turn on location/],
    ['qibla-mecca-unavailable', /couldn’t find your location/],
    ['qibla-mecca-imprecise', /too approximate/],
    ['qibla-mecca-at-kaaba', 'You are at the Sacred Mosque'],
  ])('explains the state %s', async (scenarioName, expectedText) => {
    await openQibla(QIBLA_SCENARIOS[scenarioName]);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it.each([
    ['qibla-turn', 'dial-markers', true],
    ['qibla-waiting', 'dial-markers', false],
    ['qibla-uncalibrated', 'dial-markers', false],
    ['qibla-mecca-denied', 'dial-markers', false],
    ['qibla-turn', 'sun-marker', true],
    ['qibla-night-toronto', 'sun-marker', false],
  ])('in the state %s has %s: %s', async (scenarioName, testId, isExpected) => {
    await openQibla(QIBLA_SCENARIOS[scenarioName]);

    expect(queryDialPart(testId) !== null).toBe(isExpected);
  });

  it('gives the Qibla relative to the sun, which is due south at solar noon', async () => {
    await openQibla({ ...QIBLA_SCENARIOS['qibla-turn'], now: '2027-01-18T12:04:00+03:00' });

    expect(screen.getByText('The Qibla is 64° to the right of the sun')).toBeVisible();
  });
});

it('does not offer AR on a phone without a magnetometer', async () => {
  await openQibla(QIBLA_SCENARIOS['qibla-no-magnetometer']);

  expect(screen.queryByTestId('open-ar')).toBeNull();
});

describe('the sensors', () => {
  it('stop on another tab', async () => {
    const { services } = await openQibla(QIBLA_SCENARIOS['qibla-turn']);

    await pressControl('tab', 'Settings');

    expect(services.motion.subscriberCount).toBe(0);
  });

  it('stop in the background', async () => {
    const { services } = await openQibla(QIBLA_SCENARIOS['qibla-turn']);

    await setAppState('background');

    expect(services.motion.subscriberCount).toBe(0);
  });

  it('restart in the foreground', async () => {
    const { services } = await openQibla(QIBLA_SCENARIOS['qibla-turn']);

    await returnToForeground();

    expect(services.motion.subscriberCount).toBe(1);
  });
});

describe('within 50 km of the Kaaba', () => {
  it('takes the bearing from the precise position once the user allows it', async () => {
    const { services } = await openQibla(QIBLA_SCENARIOS['qibla-mecca-denied']);
    services.location.requestPosition = async () => NORTH_OF_KAABA;

    await pressButton('Use my location');

    expect(screen.getByLabelText('From true north: 180°')).toBeVisible();
  });

  it('refreshes the position every 30 seconds', async () => {
    const runtime = await openQibla(QIBLA_SCENARIOS['qibla-mecca-at-kaaba']);
    runtime.services.location.result = NORTH_OF_KAABA;

    await advanceTime(runtime, 30_000);

    expect(screen.getByLabelText('From true north: 180°')).toBeVisible();
  });

  it('discards a position that is two minutes old', async () => {
    const runtime = await openQibla(QIBLA_SCENARIOS['qibla-mecca-found']);
    await setAppState('background');
    runtime.services.location.result = new Promise(jest.fn());
    await advanceTime(runtime, 120_000);

    await setAppState('active');

    expect(screen.getByText('Finding your precise location…')).toBeVisible();
  });
});

describe('the tile', () => {
  it('shows the bearing', async () => {
    await renderApp({ path: '/tools' });

    expect(screen.getByText('244° from north')).toBeVisible();
  });

  it('shows no bearing near the Kaaba', async () => {
    await renderApp({ path: '/tools', settings: { location: MECCA } });

    expect(screen.getByText('Near the Kaaba')).toBeVisible();
  });
});
