import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { ASR_FACTORS, METHOD_IDS, type MethodId, PRAYER_TIME_NAMES } from '../../src/domain/prayer';
import { isIsoDate, isKnownTimeZone, MINUTES_PER_HOUR } from '../../src/domain/time';

const METHOD_BY_AUTHORITY: Partial<Record<string, MethodId>> = {
  ummalqura: 'ummAlQura',
  habous: 'morocco',
};

const minuteOfDaySchema = v.pipe(
  v.string(),
  v.isoTime(),
  v.transform((time) => Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3))),
);

const timetableSchema = v.object({
  authority: v.pipe(
    v.string(),
    v.transform((authority) => METHOD_BY_AUTHORITY[authority] ?? authority),
    v.picklist(METHOD_IDS),
  ),
  countryCode: v.string(),
  latitude: v.number(),
  longitude: v.number(),
  elevationMeters: v.number(),
  timeZone: v.pipe(v.string(), v.check(isKnownTimeZone)),
  asrFactor: v.picklist(ASR_FACTORS),
  days: v.array(
    v.object({
      date: v.pipe(v.string(), v.check(isIsoDate)),
      ...v.entriesFromList(PRAYER_TIME_NAMES, v.nullable(minuteOfDaySchema)),
    }),
  ),
});

export type Timetable = v.InferOutput<typeof timetableSchema>;

function readTimetable(filePath: string): Timetable {
  const fileSchema = v.pipe(v.string(), v.parseJson(), timetableSchema);
  const result = v.safeParse(fileSchema, new TextDecoder().decode(readFileSync(filePath)), {
    abortEarly: true,
  });
  if (!result.success) {
    throw new Error(`${filePath} is not a valid timetable:\n${v.summarize(result.issues)}`);
  }
  return result.output;
}

export function readTimetables(directory: string): Timetable[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readTimetable(path.join(directory, fileName)));
}
