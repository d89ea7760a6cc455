import { sql } from 'drizzle-orm';

import { buildEvent, FAMILY_VISIT, QURAN_CIRCLE } from '../../../dev/scenarios/sample-events';
import { FakeDatabase } from '../../../dev/stand-ins/fake-database';
import { FakeLogger } from '../../../dev/stand-ins/fake-logger';
import { createRange } from '../../domain/math';
import { createOrganizerStore } from './organizer-store';

const TASK = {
  id: 'passport',
  title: 'تجديد الجواز 🛂',
  dueDate: null,
  isDone: true,
  createdAt: 1,
  updatedAt: 2,
};
const SERIES = { ...FAMILY_VISIT, exceptions: [{ year: 1448, month: 9, day: 10 }] };
const MANY_EVENTS = createRange(600).map((index) => ({ ...SERIES, id: String(1000 + index) }));

let services;

beforeEach(() => {
  services = { database: new FakeDatabase(), logger: new FakeLogger() };
});

/** Returns the store of a new launch, which has not loaded yet. */
function createSeededStore(changes) {
  createOrganizerStore(services).saveChanges(changes);
  return createOrganizerStore(services);
}

async function readStoredState() {
  const store = createOrganizerStore(services);
  await store.loadRecords();
  return store.getState();
}

it('reads back the saved events and tasks', async () => {
  const records = { events: [buildEvent(), SERIES, QURAN_CIRCLE], tasks: [TASK] };

  createOrganizerStore(services).saveChanges(records);

  expect(await readStoredState()).toEqual({ status: 'ready', ...records });
});

it('replaces a record that has the same id', async () => {
  const store = createSeededStore({ events: [SERIES], tasks: [TASK] });
  const records = {
    events: [{ ...SERIES, title: 'Dinner', exceptions: [], reminderMinutes: [5] }],
    tasks: [{ ...TASK, dueDate: '2027-01-18', isDone: false }],
  };

  store.saveChanges(records);

  expect(await readStoredState()).toEqual({ status: 'ready', ...records });
});

it('holds the stored state after a save', async () => {
  const store = createSeededStore({ events: [SERIES, QURAN_CIRCLE], tasks: [TASK] });

  store.saveChanges({
    events: [{ ...SERIES, title: 'Dinner' }],
    deletedEventIds: [QURAN_CIRCLE.id],
    deletedTaskIds: [TASK.id],
  });

  expect(store.getState()).toEqual(await readStoredState());
});

it('deletes the reminders and exceptions with their event', () => {
  createSeededStore({ events: [SERIES] }).saveChanges({ deletedEventIds: [SERIES.id] });

  const rows = services.database
    .openDatabase()
    .values(sql`SELECT event_id FROM reminders UNION SELECT event_id FROM exceptions`);
  expect(rows).toEqual([]);
});

it('does not reload the other events after a save', async () => {
  const store = createSeededStore({ events: [SERIES] });
  await store.loadRecords();
  const [loadedEvent] = store.getState().events;

  store.saveChanges({ events: [QURAN_CIRCLE] });

  expect(store.getState().events).toContain(loadedEvent);
});

describe('with several pages of events', () => {
  it('yields before the second page', () => {
    const store = createSeededStore({ events: MANY_EVENTS });

    const pendingLoad = store.loadRecords();

    expect(store.getState().status).toBe('loading');
    return pendingLoad;
  });

  it('loads every event with its reminders and exceptions', async () => {
    createOrganizerStore(services).saveChanges({ events: MANY_EVENTS });

    expect((await readStoredState()).events).toEqual(MANY_EVENTS);
  });

  it('applies a change made during the load', async () => {
    const store = createSeededStore({ events: MANY_EVENTS });
    const pendingLoad = store.loadRecords();

    store.saveChanges({ deletedEventIds: [MANY_EVENTS[0].id] });
    await pendingLoad;

    expect(store.getState().events).toEqual(MANY_EVENTS.slice(1));
  });
});

describe('when a write fails', () => {
  const changes = { events: [QURAN_CIRCLE], tasks: [TASK], deletedEventIds: [SERIES.id] };
  let store;

  beforeEach(() => {
    store = createSeededStore({ events: [SERIES] });
    services.database.isDiskFull = true;
  });

  it('returns false', () => {
    expect(store.saveChanges(changes)).toBe(false);
  });

  it('changes neither the state nor the database', async () => {
    store.saveChanges(changes);

    const expectedState = { status: 'ready', events: [SERIES], tasks: [] };
    expect([store.getState(), await readStoredState()]).toEqual([expectedState, expectedState]);
  });
});

describe('when the database cannot be opened', () => {
  let store;

  beforeEach(async () => {
    store = createSeededStore({ events: [SERIES] });
    services.database.canOpen = false;
    await store.loadRecords();
  });

  it('has the status "failed"', () => {
    expect(store.getState().status).toBe('failed');
  });

  it('refuses a save', () => {
    expect(store.saveChanges({ tasks: [TASK] })).toBe(false);
  });

  it('finds the stored events at a successful retry', async () => {
    services.database.canOpen = true;

    await store.retryLoading();

    expect(store.getState()).toEqual({ status: 'ready', events: [SERIES], tasks: [] });
  });
});

it('writes nothing to a corrupt file', async () => {
  services.database.initialFileContent = new Uint8Array(4096).fill(7);
  services.database.onCommit = jest.fn();

  const { status } = await readStoredState();

  expect(status).toBe('failed');
  expect(services.database.onCommit).not.toHaveBeenCalled();
});
