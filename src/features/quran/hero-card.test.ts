import { screen } from '@testing-library/react-native';

import { QURAN_SCENARIOS } from '../../../dev/scenarios/quran';
import { pressButton, renderApp } from '../../../test/support/render-app';

it('resumes at the last ayah read', async () => {
  await renderApp(QURAN_SCENARIOS['quran-hero']);

  await pressButton(/Continue reading/);

  expect(screen.getByTestId('page-297')).toBeOnTheScreen();
});

it('starts at Al-Fatiha on first use', async () => {
  await renderApp({ path: '/tools' });

  await pressButton(/Read the Quran/);

  expect(screen.getByTestId('page-1')).toBeOnTheScreen();
});

it('shows the progress of the khatma', async () => {
  await renderApp(QURAN_SCENARIOS['quran-hero']);

  expect(screen.getByText('Khatma 49%')).toBeOnTheScreen();
});
