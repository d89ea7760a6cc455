import { between, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { CalendarEvent } from '../../domain/events';
import type { Task } from '../../domain/tasks/task';
import type { Database, DatabaseService } from '../../services';
import { migrateDatabase } from './migrate-database';
import migrations from './migrations/statements.json';
import { eventsTable, exceptionsTable, remindersTable, tasksTable } from './tables';

/** Deletions apply first. A saved record replaces the stored one with the same id. */
export interface OrganizerChanges {
  events?: readonly CalendarEvent[];
  tasks?: readonly Task[];
  deletedEventIds?: readonly string[];
  deletedTaskIds?: readonly string[];
}

/** Each function throws if SQLite fails. */
export interface OrganizerRepository {
  /** Returns up to `limit` events whose id sorts after `afterId`, in id order. */
  readEvents: (afterId: string, limit: number) => CalendarEvent[];
  readTasks: () => Task[];
  /** Applies all of `changes` or none. */
  writeChanges: (changes: OrganizerChanges) => void;
}

/** The returned function ignores a row whose primary key is already stored. */
function prepareInsert<Table extends SQLiteTable>(
  database: Database,
  table: Table,
): (row: Table['$inferSelect']) => void {
  const columnNames = Object.keys(getTableColumns(table));
  const statement = database
    .insert<SQLiteTable>(table)
    .values(Object.fromEntries(columnNames.map((name) => [name, sql.placeholder(name)])))
    .onConflictDoNothing()
    .prepare();
  return (row) => statement.run(row);
}

function readEvents(database: Database, afterId: string, limit: number): CalendarEvent[] {
  const events = database
    .select()
    .from(eventsTable)
    .where(gt(eventsTable.id, afterId))
    .orderBy(eventsTable.id)
    .limit(limit)
    .all()
    .map((row): CalendarEvent => ({ ...row, exceptions: [], reminderMinutes: [] }));
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const firstId = events[0]?.id ?? '';
  const lastId = events.at(-1)?.id ?? '';
  const insertionOrder = sql`rowid`;

  const reminders = database
    .select()
    .from(remindersTable)
    .where(between(remindersTable.eventId, firstId, lastId))
    .orderBy(insertionOrder);
  for (const { eventId, minutesBefore } of reminders.all()) {
    eventsById.get(eventId)?.reminderMinutes.push(minutesBefore);
  }
  const exceptions = database
    .select()
    .from(exceptionsTable)
    .where(between(exceptionsTable.eventId, firstId, lastId))
    .orderBy(insertionOrder);
  for (const { eventId, year, month, day } of exceptions.all()) {
    eventsById.get(eventId)?.exceptions.push({ year, month, day });
  }
  return events;
}

/** Prepares each statement once, since Drizzle takes longer to build one than SQLite to run it. */
function createWriter(database: Database): OrganizerRepository['writeChanges'] {
  const id = sql.placeholder('id');
  const deleteEvent = database.delete(eventsTable).where(eq(eventsTable.id, id)).prepare();
  const deleteTask = database.delete(tasksTable).where(eq(tasksTable.id, id)).prepare();
  const insertEvent = prepareInsert(database, eventsTable);
  const insertReminder = prepareInsert(database, remindersTable);
  const insertException = prepareInsert(database, exceptionsTable);
  const insertTask = prepareInsert(database, tasksTable);

  function writeEvent(event: CalendarEvent): void {
    const parent = { eventId: event.id, updatedAt: event.updatedAt };
    // The deletion cascades to the previous reminders and exceptions.
    deleteEvent.run({ id: event.id });
    insertEvent(event);
    event.reminderMinutes.forEach((minutesBefore) => insertReminder({ ...parent, minutesBefore }));
    event.exceptions.forEach((date) => insertException({ ...parent, ...date }));
  }

  function writeTask(task: Task): void {
    deleteTask.run({ id: task.id });
    insertTask(task);
  }

  return ({ events, tasks, deletedEventIds, deletedTaskIds }) => {
    database.transaction(() => {
      deletedEventIds?.forEach((eventId) => deleteEvent.run({ id: eventId }));
      deletedTaskIds?.forEach((taskId) => deleteTask.run({ id: taskId }));
      events?.forEach(writeEvent);
      tasks?.forEach(writeTask);
    });
  };
}

export function openOrganizerRepository(service: DatabaseService): OrganizerRepository {
  const database = service.openDatabase();
  migrateDatabase(database, migrations);
  return {
    readEvents: (afterId, limit) => readEvents(database, afterId, limit),
    readTasks: () => database.select().from(tasksTable).orderBy(tasksTable.createdAt).all(),
    writeChanges: createWriter(database),
  };
}
