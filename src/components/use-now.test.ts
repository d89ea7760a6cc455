import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl, renderApp } from '../../test/support/render-app';

const FOUR_HOURS_MS = 4 * 3_600_000;

it('shows the current time when its tab is shown again', async () => {
  const runtime = await renderApp();
  await pressControl('tab', 'Settings');
  await advanceTime(runtime, FOUR_HOURS_MS);

  await pressControl('tab', 'Home');

  expect(screen.getByRole('timer')).toHaveAccessibleName(/^Isha in/);
});

it('shows the current time when the screen above it closes', async () => {
  const runtime = await renderApp();
  await pressButton('Location: Riyadh');
  await advanceTime(runtime, FOUR_HOURS_MS);

  await pressButton('Back');

  expect(screen.getByRole('timer')).toHaveAccessibleName(/^Isha in/);
});

it('ticks on the Home that follows onboarding', async () => {
  const runtime = await renderApp({ settings: { isOnboardingComplete: false } });
  await pressButton('Continue');
  await pressButton('Not now');

  await advanceTime(runtime, 1000);

  expect(screen.getByRole('timer')).toHaveTextContent('Asr in1:25:35');
});
