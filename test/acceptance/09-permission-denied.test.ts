import { fireEvent, screen } from '@testing-library/react-native';

import { ONBOARDING_SCENARIOS } from '../../dev/scenarios/onboarding';
import { pressButton, renderApp } from '../support/render-app';

beforeEach(async () => {
  await renderApp(ONBOARDING_SCENARIOS['onboarding-location-denied']);
  await pressButton('Use my location');
});

it('requires a city after location is denied', () => {
  expect(screen.getByText(/isn’t allowed to use your location. Choose your city/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

it('shows prayer times on Home once a city is picked', async () => {
  await pressButton('Choose a city');
  fireEvent.changeText(screen.getByLabelText('Search for a city'), 'riyadh');
  await pressButton('Saudi Arabia');
  await pressButton('Continue');
  await pressButton('Not now');

  expect(screen.getByLabelText('Dhuhr, 12:04 PM')).toBeVisible();
});
