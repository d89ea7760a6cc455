import * as v from 'valibot';

import { createIntegerSchema } from '../../domain/math';
import { AYAH_COUNT, PAGE_COUNT } from '../../domain/quran';
import { isIsoDate } from '../../domain/time';
import { createGroupSchema } from '../group-schema';

export const QURAN_TEXT_SIZES = { minimum: 20, maximum: 56, step: 4, default: 28 };

const ayahIdSchema = createIntegerSchema(1, AYAH_COUNT);
const pageCountSchema = createIntegerSchema(0, PAGE_COUNT);
const dateSchema = v.pipe(v.string(), v.check(isIsoDate));
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const checkpointSchema = v.object({ date: dateSchema, readPageCount: pageCountSchema });

const quranPositionSchema = v.object({ ayahId: ayahIdSchema, updatedAt: timestampSchema });

/** The same on every phone, so that merging two lists by id duplicates no ayah. */
export function getBookmarkId(ayahId: number): string {
  return `ayah-${ayahId}`;
}

const quranBookmarkSchema = v.pipe(
  v.object({ id: v.string(), ...quranPositionSchema.entries }),
  v.check(({ id, ayahId }) => id === getBookmarkId(ayahId), 'id must be "ayah-<ayahId>"'),
);

const khatmaSchema = v.pipe(
  v.object({
    targetDate: dateSchema,
    readPageCount: pageCountSchema,
    planStart: checkpointSchema,
    dayStart: checkpointSchema,
    updatedAt: timestampSchema,
  }),
  v.check(
    ({ dayStart, readPageCount }) => dayStart.readPageCount <= readPageCount,
    'dayStart.readPageCount must not exceed readPageCount',
  ),
);

const quranPreferencesSchema = v.object({
  view: v.fallback(v.picklist(['page', 'text']), 'page'),
  /** `automatic` follows the app's color scheme. */
  pageScheme: v.fallback(v.picklist(['automatic', 'light', 'dark']), 'automatic'),
  textSize: v.fallback(
    createIntegerSchema(QURAN_TEXT_SIZES.minimum, QURAN_TEXT_SIZES.maximum),
    QURAN_TEXT_SIZES.default,
  ),
});

// An invalid bookmark is dropped alone.
const bookmarksSchema = v.pipe(
  v.array(v.unknown()),
  v.transform((items) => items.filter((item) => v.is(quranBookmarkSchema, item))),
);

export const quranStateSchema = v.object({
  lastRead: v.fallback(v.nullable(quranPositionSchema), null),
  bookmarks: v.fallback(bookmarksSchema, () => []),
  khatma: v.fallback(v.nullable(khatmaSchema), null),
  preferences: createGroupSchema(quranPreferencesSchema),
});

export type QuranState = v.InferOutput<typeof quranStateSchema>;
export type QuranPreferences = QuranState['preferences'];
