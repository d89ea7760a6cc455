import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqlClient } from 'sql.js';

import type { Database, DatabaseService } from '../../src/services';
import { createSqlClient } from './sql-engine';

/** Real SQLite, in memory. */
export class FakeDatabase implements DatabaseService {
  /** The file that the first `openDatabase` finds. Null: no file. */
  initialFileContent: Uint8Array | null = null;
  /** Receives the file after each transaction. */
  onCommit: ((fileContent: Uint8Array) => void) | null = null;
  canOpen = true;
  /** Fails each transaction just before its commit. */
  isDiskFull = false;
  private client: SqlClient | null = null;

  openDatabase = (): Database => {
    if (!this.canOpen) {
      throw new Error('SQLITE_CANTOPEN: unable to open database file');
    }
    const client = (this.client ??= createSqlClient(this.initialFileContent));
    const database: Database = drizzle(client);
    const runTransaction = database.transaction.bind(database);
    database.transaction = (runStatements) => {
      const result = runTransaction((transaction) => {
        const statementResult = runStatements(transaction);
        if (this.isDiskFull) {
          throw new Error('SQLITE_FULL: database or disk is full');
        }
        return statementResult;
      });
      this.reportCommit(client);
      return result;
    };
    return database;
  };

  private reportCommit(client: SqlClient): void {
    if (this.onCommit) {
      const fileContent = client.export();
      // `export` reopens the connection, which resets its pragmas.
      client.run('PRAGMA foreign_keys = ON');
      this.onCommit(fileContent);
    }
  }
}
