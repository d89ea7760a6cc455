import fc from 'fast-check';

import { buildBackupText } from '../../../dev/scenarios/backup';
import { ISTANBUL, OSLO, RIYADH } from '../../../dev/scenarios/locations';
import { buildEvent } from '../../../dev/scenarios/sample-events';
import { createScenarioServices } from '../../../dev/scenarios/scenario';
import { eventArbitrary, taskArbitrary } from '../../../test/support/exchange-arbitraries';
import { completeJob } from '../../domain/progress';
import { createKhatma } from '../../domain/quran';
import { BACKGROUND_IDS } from '../../domain/wallpaper';
import { createStores } from '../stores';
import { parseBackup, restoreBackup, writeBackup } from '.';

const NOW = new Date('2027-01-18T10:00:00Z');
const ALL_CHOICES = { takesSettings: true, takesQuranPosition: true, takesKhatma: true };
const NO_CHOICES = { takesSettings: false, takesQuranPosition: false, takesKhatma: false };

async function launchPhone(services = createScenarioServices({})) {
  const stores = createStores(services);
  await stores.organizer.loadRecords();
  return { services, stores };
}

function restoreText({ services, stores }, text, choices = ALL_CHOICES) {
  return restoreBackup(
    stores,
    completeJob(parseBackup(text, services.device.getLocale())),
    choices,
  );
}

/** Returns what the next launch reads from the phone's storage. */
async function readStoredData({ services }) {
  const { stores } = await launchPhone(services);
  const { events, tasks } = stores.organizer.getState();
  const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  return {
    events: indexById(events),
    tasks: indexById(tasks),
    settings: stores.settings.getState(),
    alerts: stores.alertSettings.getState(),
    wallpaper: stores.wallpaper.getState(),
    quran: stores.quran.getState(),
  };
}

const ayahIdArbitrary = fc.integer({ min: 1, max: 6236 });
const dataArbitrary = fc.record({
  events: fc.uniqueArray(eventArbitrary, { selector: ({ id }) => id }),
  tasks: fc.uniqueArray(taskArbitrary, { selector: ({ id }) => id }),
  bookmarkedAyahIds: fc.uniqueArray(ayahIdArbitrary),
  lastAyahId: ayahIdArbitrary,
  settings: fc.record({
    location: fc.constantFrom(ISTANBUL, OSLO),
    language: fc.constantFrom('ar', 'en'),
    firstWeekday: fc.constantFrom(null, 0, 6),
  }),
  alerts: fc.record({ usesAlarmVolume: fc.boolean() }),
  wallpaper: fc.record({ backgroundId: fc.constantFrom(...BACKGROUND_IDS) }),
});

function storeData({ stores }, data) {
  stores.organizer.saveChanges(data);
  stores.settings.updateState(data.settings);
  stores.alertSettings.updateState(data.alerts);
  stores.wallpaper.updateState(data.wallpaper);
  stores.quran.saveLastRead(data.lastAyahId, NOW);
  stores.quran.saveKhatma(createKhatma('2027-01-18', '2027-03-08'), NOW);
  data.bookmarkedAyahIds.forEach((ayahId) => stores.quran.addBookmark(ayahId, NOW));
}

it('gives a new phone data equal to the old phone’s', async () => {
  await fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => {
      const [oldPhone, newPhone] = [await launchPhone(), await launchPhone()];
      storeData(oldPhone, data);

      restoreText(newPhone, writeBackup(oldPhone.stores, NOW));

      expect(await readStoredData(newPhone)).toEqual(await readStoredData(oldPhone));
    }),
  );
});

it('changes nothing in a second restore', async () => {
  const phone = await launchPhone();
  restoreText(phone, buildBackupText());
  const expectedData = await readStoredData(phone);

  restoreText(phone, buildBackupText());

  expect(await readStoredData(phone)).toEqual(expectedData);
});

it.each([
  ['newer', 1, 'On the phone'],
  ['equally old', 0, 'On the phone'],
  ['older', -1, 'Dentist'],
])('keeps the later record when the phone’s is %s', async (_, offsetMs, expectedTitle) => {
  const phone = await launchPhone();
  const event = buildEvent({ title: 'On the phone', updatedAt: buildEvent().updatedAt + offsetMs });
  phone.stores.organizer.saveChanges({ events: [event] });

  restoreText(phone, buildBackupText());

  expect((await readStoredData(phone)).events.dentist.title).toBe(expectedTitle);
});

it('keeps an event that the backup lacks', async () => {
  const phone = await launchPhone();
  phone.stores.organizer.saveChanges({ events: [buildEvent({ id: 'local' })] });

  restoreText(phone, buildBackupText());

  expect((await readStoredData(phone)).events).toHaveProperty('local');
});

it('merges the bookmarks without repeating an ayah', async () => {
  const phone = await launchPhone();
  phone.stores.quran.addBookmark(262, new Date('2026-01-01'));
  phone.stores.quran.addBookmark(7, NOW);

  restoreText(phone, buildBackupText(), NO_CHOICES);

  const { bookmarks } = (await readStoredData(phone)).quran;
  expect(bookmarks.map(({ ayahId }) => ayahId)).toEqual([262, 7, 1, 2141]);
});

it('keeps the settings, position and khatma that the user did not choose to take', async () => {
  const phone = await launchPhone();
  phone.stores.quran.saveLastRead(7, NOW);

  restoreText(phone, buildBackupText(), NO_CHOICES);

  expect(await readStoredData(phone)).toMatchObject({
    settings: { location: RIYADH },
    quran: { lastRead: { ayahId: 7 }, khatma: null },
  });
});

it.each(['database', 'keyValueStore'])('changes nothing if the %s is full', async (serviceName) => {
  const phone = await launchPhone();
  const expectedData = await readStoredData(phone);
  phone.services[serviceName].isDiskFull = true;

  const isRestored = restoreText(phone, buildBackupText());

  phone.services[serviceName].isDiskFull = false;
  expect([isRestored, await readStoredData(phone)]).toEqual([false, expectedData]);
});

it('writes no backup while the database cannot be opened', async () => {
  const services = createScenarioServices({});
  services.database.canOpen = false;
  const { stores } = await launchPhone(services);

  expect(() => writeBackup(stores, NOW)).toThrow('status must be "ready", received "failed"');
});
