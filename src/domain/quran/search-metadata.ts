import { normalizeSearchText } from '../text';
import { type AyahId, parsePageNumber, type QuranMetadata, type Surah } from './metadata';

export type MetadataMatch =
  | { kind: 'surah'; surah: Surah }
  | { kind: 'ayah'; ayahId: AyahId }
  | { kind: 'page'; pageNumber: number };

const SURAH_WORD_PATTERN = /^(?:sura[ht]?|سوره) /;
const NUMBER_PATTERN = /^\d+$/;
// A surah's name or number, then an ayah number. Normalization has replaced a colon with a space.
const REFERENCE_PATTERN = /^(.+) (\d+)$/;
const ARTICLE_PATTERN = /^(?:[ae](?:[ldnrstz]|[dst]h) |the |ال)/;

/** Merges the common transliterations of a name, such as Yaseen and Ya-Sin, or Fatihah and Fatiha. */
function createNameKey(normalizedName: string): string {
  return normalizedName
    .replace(/ /g, '')
    .replace(/[ey]/g, 'i')
    .replace(/[ow]/g, 'u')
    .replace(/([a-z])\1/g, '$1')
    .replace(/ah$/, 'a');
}

function listNameKeys({ name, meaning }: Surah): string[] {
  return [name.ar, name.en, meaning]
    .map(normalizeSearchText)
    .flatMap((text) => [text, text.replace(ARTICLE_PATTERN, '')])
    .map(createNameKey);
}

/** Returns the surah with this number, or those whose name contains `text`, exact names first. */
function findSurahs(surahs: Surah[], text: string): Surah[] {
  if (NUMBER_PATTERN.test(text)) {
    return surahs.filter((surah) => surah.number === Number(text));
  }
  const queryKey = createNameKey(text.replace(ARTICLE_PATTERN, '') || text);
  const candidates = surahs
    .map((surah) => ({ surah, keys: listNameKeys(surah) }))
    .filter(({ keys }) => keys.some((key) => key.includes(queryKey)));
  return [
    ...candidates.filter(({ keys }) => keys.includes(queryKey)),
    ...candidates.filter(({ keys }) => !keys.includes(queryKey)),
  ].map(({ surah }) => surah);
}

/** An ayah number that the surah lacks gives the surah, whose row shows its ayah count. */
function resolveReference(surah: Surah, ayahNumber: number): MetadataMatch {
  return ayahNumber >= 1 && ayahNumber <= surah.ayahCount
    ? { kind: 'ayah', ayahId: surah.firstAyahId + ayahNumber - 1 }
    : { kind: 'surah', surah };
}

/** Accepts a surah's name, a surah or page number, or a reference such as "2:255" or "Kahf 10". */
export function searchMetadata({ surahs }: QuranMetadata, query: string): MetadataMatch[] {
  const text = normalizeSearchText(query).replace(SURAH_WORD_PATTERN, '');
  if (text === '') {
    return [];
  }
  const [, surahText, ayahText] = REFERENCE_PATTERN.exec(text) ?? [];
  if (surahText !== undefined) {
    return findSurahs(surahs, surahText).map((surah) => resolveReference(surah, Number(ayahText)));
  }
  const matches = findSurahs(surahs, text).map((surah): MetadataMatch => ({
    kind: 'surah',
    surah,
  }));
  const pageNumber = parsePageNumber(text);
  return pageNumber === null ? matches : [...matches, { kind: 'page', pageNumber }];
}
