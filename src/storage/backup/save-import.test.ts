import { buildLargeCalendarText } from '../../../dev/scenarios/sample-calendars';
import { createScenarioServices } from '../../../dev/scenarios/scenario';
import { importText, listEvents, NOW } from '../../../test/support/icalendar';
import { planImport } from '../../domain/icalendar';
import { completeJob } from '../../domain/progress';
import { createStores } from '../stores';
import { saveImport } from './save-import';

const TEXT = buildLargeCalendarText(1500);

function createSaveJob(organizer) {
  const existingIds = new Set(organizer.getState().events.map(({ id }) => id));
  const context = { timeZone: 'Asia/Riyadh', now: NOW, existingIds, defaultTitle: 'Untitled' };
  return saveImport(organizer, completeJob(planImport(TEXT, context)));
}

it('completes an interrupted import when the file is imported again', () => {
  const { organizer } = createStores(createScenarioServices({}));
  createSaveJob(organizer).next();

  completeJob(createSaveJob(organizer));

  expect(organizer.getState().events).toEqual(listEvents(importText(TEXT)));
});

it('returns false when a later transaction fails', () => {
  const services = createScenarioServices({});
  const job = createSaveJob(createStores(services).organizer);
  job.next();

  services.database.isDiskFull = true;

  expect(completeJob(job)).toBe(false);
});
