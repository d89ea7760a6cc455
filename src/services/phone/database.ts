import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { DatabaseService } from '../database';

const DATABASE_FILE_NAME = 'organizer.db';

export function createPhoneDatabase(): DatabaseService {
  return { openDatabase: () => drizzle(openDatabaseSync(DATABASE_FILE_NAME)) };
}
