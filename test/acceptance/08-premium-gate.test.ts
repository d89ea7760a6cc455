import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/render-app';

it('opens the Paywall when a free user taps AR on the Qibla screen', async () => {
  await renderApp({ path: '/qibla' });

  await pressButton('AR');

  expect(screen.getByRole('heading', { name: 'Premium' })).toBeVisible();
});

it('opens the camera when a premium user taps AR on the Qibla screen', async () => {
  const { services } = await renderApp({
    path: '/qibla',
    configureServices: ({ billing }) => billing.grantPremium(),
  });

  await pressButton('AR');

  expect(services.camera.isRunning).toBe(true);
});
