import { FakeLogger } from '../../../dev/stand-ins/fake-logger';
import { collectReminders } from './collect-reminders';

const INTERVAL = { now: new Date('2027-01-18'), horizon: new Date('2027-03-20') };
const INSTANT = new Date('2027-01-20T09:00:00Z');
const CONTENT = { title: 'Family visit', body: 'In 15 minutes', path: '/events/visit' };
const SCHEDULED_REQUESTS = [
  { id: 'reminder:0:visit', instant: INSTANT, channel: 'reminder', ...CONTENT },
  { id: 'reminder:1:ashura', instant: INSTANT, channel: 'reminder', ...CONTENT },
];

function collectFromSources(listFunctions, logger = new FakeLogger()) {
  const sources = listFunctions.map((listReminders) => ({ listReminders }));
  return collectReminders(sources, SCHEDULED_REQUESTS, INTERVAL, logger);
}

function throwDatabaseError() {
  throw new Error('The database is locked');
}

it('keeps the scheduled reminders of the unreadable source only', () => {
  const reminders = collectFromSources([() => null, () => []]);

  expect(reminders).toMatchObject([{ id: 'reminder:0:visit', instant: INSTANT }]);
});

it('keeps the content of an unreadable source’s reminder', () => {
  const [reminder] = collectFromSources([() => null]);

  expect(reminder.getContent()).toEqual(CONTENT);
});

it('treats a source that throws as unreadable', () => {
  expect(collectFromSources([throwDatabaseError])).toMatchObject([{ id: 'reminder:0:visit' }]);
});

it('logs the error of a source that throws', () => {
  const logger = new FakeLogger();

  collectFromSources([throwDatabaseError], logger);

  expect(logger.entries).toMatchObject([{ message: 'Listing the reminders failed' }]);
});
