import { createRange, getElement } from '../math';
import {
  type AyahId,
  getPageFirstAyahId,
  getPageLastAyahId,
  locateAyah,
  type QuranMetadata,
  type Surah,
} from './metadata';
import { BASMALAH_AYAH_ID, getAyahText, type QuranText, splitWords } from './text';

export const LINES_PER_PAGE = 15;

const OPENING_PAGE_COUNT = 2;
// In Al-Fatiha the basmalah is ayah 1, and At-Tawba has none.
const SURAHS_WITHOUT_BASMALAH_LINE = [1, 9];

export interface PageWord {
  text: string;
  ayahId: AyahId;
  /** The ayah's number on its last word, which the ayah marker follows. Otherwise null. */
  markerNumber: number | null;
}

export type PageLine =
  | { kind: 'banner'; surah: Surah }
  | { kind: 'basmalah' }
  | { kind: 'text'; words: PageWord[]; endsSurah: boolean };

/** The first two pages have fewer lines, all centered. */
export function isOpeningPage(pageNumber: number): boolean {
  return pageNumber <= OPENING_PAGE_COUNT;
}

export function hasBasmalahLine(surah: Surah): boolean {
  return !SURAHS_WITHOUT_BASMALAH_LINE.includes(surah.number);
}

/** The part of one surah that is on one page. */
export interface PageSection {
  /** The banner and the basmalah, if the surah starts on the page. */
  headingLines: PageLine[];
  words: PageWord[];
  endsSurah: boolean;
}

export function listAyahWords(
  metadata: QuranMetadata,
  text: Pick<QuranText, 'ayat'>,
  ayahId: AyahId,
): PageWord[] {
  const { ayahNumber } = locateAyah(metadata, ayahId);
  return splitWords(getAyahText(text, ayahId)).map((word, index, words) => ({
    text: word,
    ayahId,
    markerNumber: index === words.length - 1 ? ayahNumber : null,
  }));
}

/** Returns the basmalah that precedes a surah, which has no ayah marker. */
export function listBasmalahWords(text: QuranText): PageWord[] {
  return splitWords(getAyahText(text, BASMALAH_AYAH_ID)).map((word) => ({
    text: word,
    ayahId: BASMALAH_AYAH_ID,
    markerNumber: null,
  }));
}

export function listPageSurahs(metadata: QuranMetadata, pageNumber: number): Surah[] {
  const first = locateAyah(metadata, getPageFirstAyahId(metadata, pageNumber));
  const last = locateAyah(metadata, getPageLastAyahId(metadata, pageNumber));
  return metadata.surahs.slice(first.surah.number - 1, last.surah.number);
}

function listHeadingLines(surah: Surah): PageLine[] {
  const banner: PageLine = { kind: 'banner', surah };
  return hasBasmalahLine(surah) ? [banner, { kind: 'basmalah' }] : [banner];
}

export function listPageSections(
  metadata: QuranMetadata,
  text: Pick<QuranText, 'ayat'>,
  pageNumber: number,
): PageSection[] {
  return listPageSurahs(metadata, pageNumber).map((surah) => {
    const surahLastAyahId = surah.firstAyahId + surah.ayahCount - 1;
    const firstAyahId = Math.max(getPageFirstAyahId(metadata, pageNumber), surah.firstAyahId);
    const lastAyahId = Math.min(getPageLastAyahId(metadata, pageNumber), surahLastAyahId);
    const ayahIds = createRange(lastAyahId - firstAyahId + 1).map((index) => firstAyahId + index);
    return {
      headingLines: firstAyahId === surah.firstAyahId ? listHeadingLines(surah) : [],
      words: ayahIds.flatMap((ayahId) => listAyahWords(metadata, text, ayahId)),
      endsSurah: lastAyahId === surahLastAyahId,
    };
  });
}

export function listPageLines(
  metadata: QuranMetadata,
  text: QuranText,
  pageNumber: number,
): PageLine[] {
  const wordCounts = getElement(text.lineWordCounts, pageNumber - 1);
  const lines: PageLine[] = [];
  let textLineIndex = 0;
  for (const { headingLines, words, endsSurah } of listPageSections(metadata, text, pageNumber)) {
    lines.push(...headingLines);
    for (let start = 0; start < words.length; textLineIndex += 1) {
      const end = start + getElement(wordCounts, textLineIndex);
      lines.push({
        kind: 'text',
        words: words.slice(start, end),
        endsSurah: endsSurah && end === words.length,
      });
      start = end;
    }
  }
  return lines;
}
