import { screen } from '@testing-library/react-native';

import { RIYADH } from '../../../dev/scenarios/locations';
import { SETTINGS_SCENARIOS } from '../../../dev/scenarios/settings';
import { pressControl, renderApp } from '../../../test/support/render-app';
import { returnToForeground } from '../../../test/support/runtime';

const DENIED_PERMISSION = SETTINGS_SCENARIOS['settings-location-denied'];

it('switches from a manual city to the phone’s position', async () => {
  await renderApp(SETTINGS_SCENARIOS['settings-location']);

  await pressControl('radio', /^Use my location/);

  expect(screen.getByRole('radio', { name: /^Use my location/ })).toBeChecked();
});

it('completes a denied request once the permission is granted in the system’s settings', async () => {
  const { services } = await renderApp(DENIED_PERMISSION);
  await pressControl('radio', /^Use my location/);
  services.location.result = { status: 'found', position: RIYADH };

  await returnToForeground();

  expect(screen.getByRole('radio', { name: /^Use my location/ })).toBeChecked();
});

it('keeps a manual city on a return to the foreground', async () => {
  await renderApp(SETTINGS_SCENARIOS['settings-location']);

  await returnToForeground();

  expect(screen.getByRole('radio', { name: /^Choose a city/ })).toBeChecked();
});

it('says that an automatic location has lost its permission', async () => {
  await renderApp({
    ...DENIED_PERMISSION,
    settings: { location: { ...RIYADH, mode: 'automatic' } },
  });

  expect(screen.getByText(/^The app isn’t allowed to use your location/)).toBeVisible();
});
