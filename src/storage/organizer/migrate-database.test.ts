import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { FakeDatabase } from '../../../dev/stand-ins/fake-database';
import { migrateDatabase } from './migrate-database';
import bundledMigrations from './migrations/statements.json';

const FIRST_MIGRATION = ['CREATE TABLE notes (body text)', "INSERT INTO notes VALUES ('first')"];
const SECOND_MIGRATION = ["INSERT INTO notes VALUES ('second')"];

let database;

beforeEach(() => {
  database = new FakeDatabase().openDatabase();
  migrateDatabase(database, [FIRST_MIGRATION]);
});

function readNotes() {
  return database.values(sql`SELECT body FROM notes`).flat();
}

it('applies only the pending migrations', () => {
  migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(readNotes()).toEqual(['first', 'second']);
});

it('rolls back every pending migration if one fails', () => {
  expect(() => migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION, ['INVALID']])).toThrow(
    'INVALID',
  );
  expect(readNotes()).toEqual(['first']);
});

it('refuses the database of a newer app version', () => {
  expect(() => migrateDatabase(database, [])).toThrow('user_version must be at most 0, received 1');
});

it('bundles the statements of the generated SQL files', () => {
  const files = readMigrationFiles({ migrationsFolder: `${__dirname}/migrations` });

  expect(bundledMigrations).toEqual(
    files.map((file) => file.sql.map((statement) => statement.trim())),
  );
});
