import { sql } from 'drizzle-orm';

import { getElement } from '../../domain/math';
import type { Database } from '../../services';

/**
 * Applies the pending `migrations`, each a list of statements, in one transaction. `user_version`
 * holds the number applied. Drizzle's own migrator is asynchronous and accepts a newer schema.
 */
export function migrateDatabase(database: Database, migrations: string[][]): void {
  const [version] = getElement(database.values<[number]>(sql`PRAGMA user_version`), 0);
  if (version > migrations.length) {
    throw new RangeError(`user_version must be at most ${migrations.length}, received ${version}`);
  }
  if (version < migrations.length) {
    // A migration that rebuilds a table drops the old one, which would cascade to its children.
    database.run(sql`PRAGMA foreign_keys = OFF`);
    database.transaction((transaction) => {
      for (const statement of migrations.slice(version).flat()) {
        transaction.run(sql.raw(statement));
      }
      transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
    });
  }
  database.run(sql`PRAGMA foreign_keys = ON`);
}
