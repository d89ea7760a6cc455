import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { ISTANBUL } from '../../../dev/scenarios/locations';
import { FIRST_LAUNCH, ONBOARDING_SCENARIOS } from '../../../dev/scenarios/onboarding';
import { pressButton, renderApp } from '../../../test/support/render-app';

it('suggests the method of the phone’s country', async () => {
  const { services } = await renderApp({ ...FIRST_LAUNCH, phoneTimeZone: 'Europe/Istanbul' });
  services.location.result = { status: 'found', position: ISTANBUL };

  await pressButton('Use my location');

  expect(screen.getByText('Türkiye (Diyanet)')).toBeVisible();
});

it('names the city that the phone is in', async () => {
  await renderApp(FIRST_LAUNCH);

  await pressButton('Use my location');

  expect(screen.getByRole('heading', { name: 'Today in Riyadh' })).toBeVisible();
});

it('previews today’s times with the suggested method', async () => {
  await renderApp(FIRST_LAUNCH);

  await pressButton('Use my location');

  expect(screen.getByLabelText('Today’s times')).toHaveTextContent(/Asr3:08 PM/);
});

it.each([
  ['onboarding-location-disabled', /^Location is turned off.*Choose your city/],
  ['onboarding-location-timeout', /couldn’t find your location. Choose your city/],
])('offers the city search in %s', async (scenarioName, expectedMessage) => {
  await renderApp(ONBOARDING_SCENARIOS[scenarioName]);

  await pressButton('Use my location');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

it('requests the notification permission in the last step', async () => {
  const { services } = await renderApp(ONBOARDING_SCENARIOS['onboarding-method']);
  const requestPermission = jest.spyOn(services.notifications, 'requestPermission');
  await pressButton('Continue');

  await pressButton('Allow alerts');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('reaches Home even if the permission request fails', async () => {
  const { services } = await renderApp(ONBOARDING_SCENARIOS['onboarding-method']);
  jest
    .spyOn(services.notifications, 'requestPermission')
    .mockRejectedValue(new Error('No activity'));
  await pressButton('Continue');

  await pressButton('Allow alerts');

  expect(screen.getByRole('timer')).toBeVisible();
});

it.each(['/settings/corrections', '/method', '/unknown'])(
  'opens onboarding for the link %s on a first launch',
  async (path) => {
    await renderApp({ ...FIRST_LAUNCH, path });

    expect(screen.getByRole('button', { name: 'Use my location' })).toBeVisible();
  },
);

it('switches to Arabic before a location is chosen', async () => {
  await renderApp(FIRST_LAUNCH);

  await pressButton('العربية');

  expect(screen.getByRole('button', { name: 'استخدام موقعي' })).toBeVisible();
});

describe('going back', () => {
  it('leads from the method to the location', async () => {
    await renderApp(ONBOARDING_SCENARIOS['onboarding-method']);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Use my location' })).toBeVisible();
  });

  it('leads from the alerts to the method', async () => {
    await renderApp(ONBOARDING_SCENARIOS['onboarding-method']);
    await pressButton('Continue');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeVisible();
  });

  it('follows Android’s back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({
      ...FIRST_LAUNCH,
      configureServices: ({ device }) => Object.assign(device, { platform: 'android' }),
    });
    await pressButton('Use my location');
    const [, pressHardwareBack] = addEventListener.mock.lastCall;

    await act(async () => pressHardwareBack());

    expect(screen.getByRole('button', { name: 'Use my location' })).toBeVisible();
  });
});
