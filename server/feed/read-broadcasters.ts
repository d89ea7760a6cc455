import path from 'node:path';

import * as v from 'valibot';

import { type Broadcaster, broadcasterSchema } from '../../contract/feed';
import { findTerritory } from '../../contract/territories';
import { createKeywordSchema, createRecordSchema, idSchema } from './field-schemas';
import { readRecords } from './read-records';

export const BROADCASTERS_FILE_NAME = 'broadcasters.json';

export interface BroadcasterRecord {
  id: string;
  /** True for a channel that is served only for the fixtures that name it. */
  isFixtureOnly: boolean;
  broadcaster: Broadcaster;
}

const territoryCodeSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    (code) => findTerritory(code) !== undefined,
    ({ received }) => `Expected a code like "SA" or "MENA" but received ${received}`,
  ),
);

const recordSchema = v.pipe(
  createRecordSchema({
    id: idSchema,
    ...broadcasterSchema.entries,
    kind: createKeywordSchema(broadcasterSchema.entries.kind),
    territories: v.pipe(v.array(territoryCodeSchema), v.nonEmpty('Expected at least one code')),
    isFixtureOnly: v.optional(v.boolean(), false),
  }),
  v.transform(({ id, isFixtureOnly, ...broadcaster }) => ({ id, isFixtureOnly, broadcaster })),
);

export function readBroadcasters(seasonDirectory: string): BroadcasterRecord[] {
  return readRecords(path.join(seasonDirectory, BROADCASTERS_FILE_NAME), {
    schema: recordSchema,
    getKey: ({ id }) => id,
    keyField: 'id',
  });
}
