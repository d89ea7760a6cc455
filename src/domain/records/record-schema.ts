import * as v from 'valibot';

import { createIntegerSchema } from '../math';

export const MAX_TITLE_LENGTH = 80;

/** The fields that events and tasks share. */
export interface OrganizerRecord {
  id: string;
  title: string;
  /** In epoch milliseconds. */
  createdAt: number;
  /** In epoch milliseconds. */
  updatedAt: number;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export const titleSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('title must not be empty'),
  v.check(
    (title) => countCodePoints(title) <= MAX_TITLE_LENGTH,
    `title must have at most ${MAX_TITLE_LENGTH} code points`,
  ),
);

// The range of `Date`.
const MAX_TIMESTAMP_MS = 8.64e15;

const timestampSchema = createIntegerSchema(-MAX_TIMESTAMP_MS, MAX_TIMESTAMP_MS);

export const RECORD_SCHEMA_ENTRIES = {
  id: v.pipe(v.string(), v.nonEmpty()),
  title: titleSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};
