import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, restartApp } from '../support/render-app';

it('switches the date header from Hijri to Gregorian on a tap', async () => {
  await renderApp();

  await pressButton(/^10 Sha’ban 1448/);

  expect(screen.getByRole('heading', { name: '18 January 2027' })).toBeVisible();
});

it('keeps the chosen calendar after a restart', async () => {
  const runtime = await renderApp();
  await pressButton(/^10 Sha’ban 1448/);

  await restartApp(runtime);

  expect(screen.getByRole('heading', { name: '18 January 2027' })).toBeVisible();
});
