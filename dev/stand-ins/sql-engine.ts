import initSqlJs, { type Database, type SqlJsConfig, type SqlJsStatic } from 'sql.js';

let engine: SqlJsStatic | null = null;

/** Compiles SQLite's WebAssembly, so that a database then opens synchronously, as on a phone. */
export async function loadSqlEngine(config?: SqlJsConfig): Promise<void> {
  engine = await initSqlJs(config);
}

export function createSqlClient(fileContent: Uint8Array | null): Database {
  if (engine === null) {
    throw new Error('loadSqlEngine must resolve before a database is opened');
  }
  return new engine.Database(fileContent);
}
