import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CalendarSystem } from '../../domain/calendar';
import type { EventTime, Recurrence } from '../../domain/events';
import type { DateFields } from '../../domain/time';

// After a change here, run `npm run generate:migrations`.

const recordColumns = {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
};

export const eventsTable = sqliteTable('events', {
  ...recordColumns,
  notes: text('notes').notNull(),
  calendar: text('calendar').$type<CalendarSystem>().notNull(),
  start: text('start', { mode: 'json' }).$type<DateFields>().notNull(),
  time: text('time', { mode: 'json' }).$type<EventTime>().notNull(),
  recurrence: text('recurrence', { mode: 'json' }).$type<Recurrence | null>().notNull(),
});

const eventChildColumns = {
  eventId: text('event_id')
    .notNull()
    .references(() => eventsTable.id, { onDelete: 'cascade' }),
  updatedAt: integer('updated_at').notNull(),
};

export const remindersTable = sqliteTable(
  'reminders',
  { ...eventChildColumns, minutesBefore: integer('minutes_before').notNull() },
  (table) => [primaryKey({ columns: [table.eventId, table.minutesBefore] })],
);

/** The dates are in the calendar of their event. */
export const exceptionsTable = sqliteTable(
  'exceptions',
  {
    ...eventChildColumns,
    year: integer('year').notNull(),
    month: integer('month').notNull(),
    day: integer('day').notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.year, table.month, table.day] })],
);

export const tasksTable = sqliteTable('tasks', {
  ...recordColumns,
  dueDate: text('due_date'),
  isDone: integer('is_done', { mode: 'boolean' }).notNull(),
});
