import { ISTANBUL, MECCA, RIYADH } from '../../dev/scenarios/locations';
import { returnToForeground, startScenarioRuntime } from '../../test/support/runtime';

const AUTOMATIC_RIYADH = { ...RIYADH, mode: 'automatic' };

async function getLocationAfterForeground(location, result) {
  const { services, stores } = startScenarioRuntime({ settings: { location } });
  services.location.result = result;
  await returnToForeground();
  return stores.settings.getState().location;
}

it('follows the phone to another city', async () => {
  const location = await getLocationAfterForeground(AUTOMATIC_RIYADH, {
    status: 'found',
    position: MECCA,
  });

  expect(location.name.en).toBe('Mecca');
});

it('ignores a move of less than 5 km', async () => {
  const position = { latitude: 24.73, longitude: 46.68 };

  expect(await getLocationAfterForeground(AUTOMATIC_RIYADH, { status: 'found', position })).toEqual(
    AUTOMATIC_RIYADH,
  );
});

it('never replaces a manual city', async () => {
  expect(await getLocationAfterForeground(RIYADH, { status: 'found', position: MECCA })).toEqual(
    RIYADH,
  );
});

it('keeps the last location if the permission was revoked', async () => {
  expect(await getLocationAfterForeground(AUTOMATIC_RIYADH, { status: 'denied' })).toEqual(
    AUTOMATIC_RIYADH,
  );
});

it('keeps a city that the user chose while the position was pending', async () => {
  const { stores } = startScenarioRuntime({
    settings: { location: AUTOMATIC_RIYADH },
    configureServices: ({ location }) => {
      location.result = { status: 'found', position: MECCA };
    },
  });

  stores.settings.saveLocation(ISTANBUL);
  await returnToForeground();

  expect(stores.settings.getState().location).toEqual(ISTANBUL);
});
