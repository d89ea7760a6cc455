import { getElement } from '../math';
import { convertToLatinDigits, type LocalizedName } from '../text';

export const AYAH_COUNT = 6236;
export const PAGE_COUNT = 604;

/** The position of an ayah in the whole Quran, from 1 to `AYAH_COUNT`. */
export type AyahId = number;

export interface Surah {
  number: number;
  name: LocalizedName;
  /** The English translation of the name. */
  meaning: string;
  isMeccan: boolean;
  firstAyahId: AyahId;
  ayahCount: number;
}

/** The divisions of the Madinah print, without its text. */
export interface QuranMetadata {
  surahs: Surah[];
  pageFirstAyahIds: AyahId[];
  juzFirstAyahIds: AyahId[];
}

export interface AyahLocation {
  surah: Surah;
  /** The number of the ayah in its surah. */
  ayahNumber: number;
  pageNumber: number;
  juzNumber: number;
}

/** Returns the index of the last division that starts at or before `ayahId`, by binary search. */
function findDivisionIndex<Division>(
  divisions: Division[],
  ayahId: AyahId,
  getFirstAyahId: (division: Division) => AyahId,
): number {
  let low = 0;
  let high = divisions.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getFirstAyahId(getElement(divisions, middle)) <= ayahId) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export function locateAyah(metadata: QuranMetadata, ayahId: AyahId): AyahLocation {
  const { surahs, pageFirstAyahIds, juzFirstAyahIds } = metadata;
  const surahIndex = findDivisionIndex(surahs, ayahId, (surah) => surah.firstAyahId);
  const surah = getElement(surahs, surahIndex);
  return {
    surah,
    ayahNumber: ayahId - surah.firstAyahId + 1,
    pageNumber: findDivisionIndex(pageFirstAyahIds, ayahId, (id) => id) + 1,
    juzNumber: findDivisionIndex(juzFirstAyahIds, ayahId, (id) => id) + 1,
  };
}

export function getPageFirstAyahId(metadata: QuranMetadata, pageNumber: number): AyahId {
  return getElement(metadata.pageFirstAyahIds, pageNumber - 1);
}

export function getPageLastAyahId(metadata: QuranMetadata, pageNumber: number): AyahId {
  return pageNumber === PAGE_COUNT ? AYAH_COUNT : getPageFirstAyahId(metadata, pageNumber + 1) - 1;
}

/** Where a juz begins within a page, the printed header names the juz of the middle ayah. */
export function getPageJuzNumber(metadata: QuranMetadata, pageNumber: number): number {
  const firstAyahId = getPageFirstAyahId(metadata, pageNumber);
  const middleAyahId = Math.ceil((firstAyahId + getPageLastAyahId(metadata, pageNumber)) / 2);
  return locateAyah(metadata, middleAyahId).juzNumber;
}

function parseOrdinal(text: string, maximum: number): number | null {
  const digits = convertToLatinDigits(text).trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= 1 && value <= maximum ? value : null;
}

/** Accepts both digit sets. Returns null unless `text` is an integer from 1 to `PAGE_COUNT`. */
export function parsePageNumber(text: string): number | null {
  return parseOrdinal(text, PAGE_COUNT);
}

/** Returns null unless `text` is an integer from 1 to `AYAH_COUNT`. */
export function parseAyahId(text: string): AyahId | null {
  return parseOrdinal(text, AYAH_COUNT);
}
