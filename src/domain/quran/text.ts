import { getElement } from '../math';
import { convertToArabicDigits } from '../text';
import type { AyahId } from './metadata';

export interface QuranText {
  /** The Tanzil Uthmani text, verbatim. The basmalah is an ayah only in Al-Fatiha. */
  ayat: string[];
  /** For each page, the number of words on each of its text lines. */
  lineWordCounts: number[][];
}

export const BASMALAH_AYAH_ID: AyahId = 1;

// The source sets these signs between spaces. The quarter-hizb sign (U+06DE) belongs to the next
// word; the pause marks (U+06D6 to U+06DC) and the sajda sign (U+06E9) belong to the previous one.
const WORD_PATTERN = /(?:\u06DE )?[^ ]+(?: [\u06D6-\u06DC\u06E9])*/g;

export function getAyahText(text: Pick<QuranText, 'ayat'>, ayahId: AyahId): string {
  return getElement(text.ayat, ayahId - 1);
}

/** Returns the units between which a line may break. Joined with spaces, they equal `ayahText`. */
export function splitWords(ayahText: string): string[] {
  return ayahText.match(WORD_PATTERN) ?? [];
}

/** Returns the end-of-ayah sign and the digits that the font draws inside it. */
export function formatAyahMarker(ayahNumber: number): string {
  return `\u06DD${convertToArabicDigits(String(ayahNumber))}`;
}
