import path from 'node:path';

import * as v from 'valibot';

import { textSchema } from '../../contract/feed';
import { createRecordSchema, idSchema } from './field-schemas';
import { readRecords } from './read-records';

export const CLUBS_FILE_NAME = 'clubs.json';

const colorSchema = v.pipe(v.string(), v.trim(), v.hexColor());

/** The input of `npm run generate:crests`. */
const crestSchema = createRecordSchema({
  monogram: v.pipe(textSchema, v.maxLength(3)),
  fill: colorSchema,
  trim: colorSchema,
  text: colorSchema,
});

const clubSchema = createRecordSchema({
  id: idSchema,
  name: textSchema,
  arabicName: v.optional(textSchema),
  crest: v.optional(crestSchema),
});

export type Crest = v.InferOutput<typeof crestSchema>;
export type ClubRecord = v.InferOutput<typeof clubSchema>;

export function readClubs(dataDirectory: string): ClubRecord[] {
  return readRecords(path.join(dataDirectory, CLUBS_FILE_NAME), {
    schema: clubSchema,
    getKey: ({ id }) => id,
    keyField: 'id',
  });
}
