import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TORONTO } from '../../../dev/scenarios/locations';
import { buildArScenario, PREMIUM_SCENARIOS } from '../../../dev/scenarios/premium';
import { advanceTime, pressButton, renderApp } from '../../../test/support/render-app';
import { returnToForeground, setAppState } from '../../../test/support/runtime';

const FACING_TEXT = 'You are facing the Qibla';

/** The Qibla is at 54.6°, and the declination is -10.1°. */
async function renderInToronto(motion) {
  const runtime = await renderApp({
    ...buildArScenario({ position: TORONTO, ...motion }),
    settings: { location: TORONTO },
  });
  await advanceTime(runtime, 500);
  return runtime;
}

describe('the gate', () => {
  it('shows the Paywall for a deep link', async () => {
    await renderApp({ path: '/ar-qibla' });

    expect(screen.getByRole('heading', { name: 'Premium' })).toBeVisible();
  });

  it('does not ask a free user for the camera', async () => {
    const { services } = await renderApp({ path: '/ar-qibla' });

    expect(services.camera.permissionRequestCount).toBe(0);
  });

  it('continues to the camera after a purchase', async () => {
    const { services } = await renderApp({ path: '/ar-qibla' });

    await pressButton('Continue');

    expect(services.camera.isRunning).toBe(true);
  });

  it('stops the camera after a refund', async () => {
    const { services } = await renderApp(buildArScenario());
    services.billing.check = { status: 'none' };

    await returnToForeground();

    expect(services.camera.isRunning).toBe(false);
  });
});

describe('in Toronto', () => {
  it.each([-30, 0, 10])('is aligned at 54.6° and a pitch of %d°', async (pitchDegrees) => {
    await renderInToronto({ headingDegrees: 54.6, pitchDegrees });

    expect(screen.getByText(FACING_TEXT)).toBeVisible();
  });

  it.each([
    [51.4, 'Turn right 3°'],
    [51.8, FACING_TEXT],
    [57.4, FACING_TEXT],
    [57.8, 'Turn left 3°'],
  ])('at %d° shows "%s"', async (headingDegrees, expectedText) => {
    await renderInToronto({ headingDegrees });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('plays one haptic on alignment', async () => {
    const { services } = await renderInToronto({ headingDegrees: 54.6 });

    expect(services.haptics.playedEffects).toEqual(['success']);
  });

  it('asks the user to raise a phone that lies flat', async () => {
    await renderInToronto({ pitchDegrees: -90 });

    expect(screen.getByText('Hold your phone upright')).toBeVisible();
  });
});

describe('the camera', () => {
  it('stops in the background', async () => {
    const { services } = await renderApp(buildArScenario());

    await setAppState('background');

    expect(services.camera.isRunning).toBe(false);
  });

  it('stops under another screen', async () => {
    const { services } = await renderApp(buildArScenario());

    act(() => router.push('/terms'));

    expect(services.camera.isRunning).toBe(false);
  });

  it('restarts in the foreground without a second prompt', async () => {
    const { services } = await renderApp(buildArScenario());

    await returnToForeground();

    expect(services.camera).toMatchObject({ isRunning: true, permissionRequestCount: 1 });
  });

  it.each([
    ['ar-qibla-camera-denied', /^AR needs access to the camera/],
    ['ar-qibla-camera-failed', /^The camera couldn’t start/],
  ])('returns to the compass with a message in %s', async (scenarioName, expectedMessage) => {
    await renderApp(PREMIUM_SCENARIOS[scenarioName]);

    expect(screen.getByRole('heading', { name: 'Qibla' })).toBeVisible();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('links a denied permission to the phone’s settings', async () => {
    const { services } = await renderApp(PREMIUM_SCENARIOS['ar-qibla-camera-denied']);

    await pressButton('Open phone settings');

    expect(services.device.settingsOpenCount).toBe(1);
  });
});

it('explains that a phone without a magnetometer cannot use AR', async () => {
  await renderApp(PREMIUM_SCENARIOS['ar-qibla-no-compass']);

  expect(screen.getByRole('heading', { name: 'AR needs a compass sensor' })).toBeVisible();
});
