import { openDatabaseSync } from 'expo-sqlite';

import { FAMILY_VISIT, UMRAH_TRIP } from '../../../dev/scenarios/sample-events';
import { FakeLogger } from '../../../dev/stand-ins/fake-logger';
import { createMockConnection } from '../../../test/support/mock-sqlite-connection';
import { createOrganizerStore } from '../../storage/organizer/organizer-store';
import { createPhoneDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

function createPhoneStore() {
  return createOrganizerStore({ database: createPhoneDatabase(), logger: new FakeLogger() });
}

beforeEach(() => {
  openDatabaseSync.mockReset().mockReturnValue(createMockConnection());
});

it('opens nothing before the first load', () => {
  createPhoneStore();

  expect(openDatabaseSync).not.toHaveBeenCalled();
});

it('opens organizer.db in the default directory', () => {
  createPhoneDatabase().openDatabase();

  expect(openDatabaseSync).toHaveBeenCalledWith('organizer.db');
});

it('migrates, writes and reads through Drizzle’s Expo driver', async () => {
  createPhoneStore().saveChanges({ events: [FAMILY_VISIT, UMRAH_TRIP] });
  const store = createPhoneStore();

  await store.loadRecords();

  expect(store.getState().events).toEqual([FAMILY_VISIT, UMRAH_TRIP]);
});

it('reports a file that cannot be opened', async () => {
  openDatabaseSync.mockImplementation(() => {
    throw new Error('Could not open database');
  });
  const store = createPhoneStore();

  await store.loadRecords();

  expect(store.getState().status).toBe('failed');
});
