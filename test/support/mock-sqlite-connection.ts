import { createSqlClient } from '../../dev/stand-ins/sql-engine';

/** The part of expo-sqlite's `SQLiteDatabase` that Drizzle's driver calls, on real SQLite. */
export function createMockConnection() {
  const client = createSqlClient(null);
  return {
    prepareSync: (source) => ({
      executeSync: (parameters) => ({ changes: client.run(source, parameters).getRowsModified() }),
      executeForRawResultSync: (parameters) => ({
        getAllSync: () => client.exec(source, parameters)[0]?.values ?? [],
      }),
    }),
  };
}
