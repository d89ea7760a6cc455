import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

export interface DatabaseService {
  /** Opens the app's SQLite file, and creates it only if there is none. Throws on failure. */
  openDatabase: () => Database;
}
