import { clampNumber } from '../math';
import { normalizeSearchText } from '../text';
import type { AyahId } from './metadata';
import { transliterateLetter, VARIANT_SYMBOLS } from './search-alphabet';

const MIN_QUERY_LETTER_COUNT = 2;
const EXCERPT_WORD_COUNT = 16;
const VARIANTS = Object.values(VARIANT_SYMBOLS);
const OPTIONAL_SYMBOLS = VARIANTS.map(({ symbol, isOptional }) => (isOptional ? symbol : '')).join(
  '',
);
const WORD_SEPARATORS = ` \n${VARIANT_SYMBOLS.optionalSpace.symbol}`;
const WORD_SEPARATOR_PATTERN = new RegExp(`[${WORD_SEPARATORS}]`);

export interface TextMatch {
  kind: 'text';
  ayahId: AyahId;
  /** The offsets of the match in the search index. */
  start: number;
  end: number;
}

function createLetterPattern(letter: string): string {
  const variants = VARIANTS.filter(({ letters }) => letters.includes(letter));
  return `[${transliterateLetter(letter)}${variants.map(({ symbol }) => symbol).join('')}]`;
}

/** Group 1 captures only if the match ends a word. Returns null for too few Arabic letters. */
function createQueryPattern(query: string): RegExp | null {
  const words = normalizeSearchText(query)
    .split(' ')
    .map((word) => word.split('').filter((letter) => transliterateLetter(letter) !== ''))
    .filter((letters) => letters.length > 0);
  if (words.flat().length < MIN_QUERY_LETTER_COUNT) {
    return null;
  }
  // A space in the query is optional, because the Uthmani spelling joins words such as يا أيها.
  const source = words
    .map((letters) => letters.map(createLetterPattern).join(`[${OPTIONAL_SYMBOLS}]*`))
    .join(`[${OPTIONAL_SYMBOLS} ]*`);
  return new RegExp(`${source}(?=([${OPTIONAL_SYMBOLS}]*[${WORD_SEPARATORS}])?)`, 'g');
}

/** Returns one match per ayah: those of whole words first, then the others, each in Quran order. */
export function searchText(index: string, query: string): TextMatch[] {
  const pattern = createQueryPattern(query);
  if (pattern === null) {
    return [];
  }
  const wholeMatches = new Map<AyahId, TextMatch>();
  const partialMatches = new Map<AyahId, TextMatch>();
  let ayahId = 0;
  let lineEnd = -1;
  for (let match = pattern.exec(index); match !== null; match = pattern.exec(index)) {
    const start = match.index;
    while (lineEnd < start) {
      lineEnd = index.indexOf('\n', lineEnd + 1);
      ayahId += 1;
    }
    const startsWord = start === 0 || WORD_SEPARATORS.includes(index.charAt(start - 1));
    const matches = startsWord && match[1] !== undefined ? wholeMatches : partialMatches;
    if (!matches.has(ayahId)) {
      matches.set(ayahId, { kind: 'text', ayahId, start, end: pattern.lastIndex });
    }
  }
  return [
    ...wholeMatches.values(),
    ...[...partialMatches.values()].filter((match) => !wholeMatches.has(match.ayahId)),
  ];
}

/** Indexes into the result of `splitWords`; `end` is exclusive. */
export interface WordRange {
  start: number;
  end: number;
}

export function getMatchedWords(index: string, { start, end }: TextMatch): WordRange {
  const lineStart = index.lastIndexOf('\n', start) + 1;
  function countWordsUpTo(offset: number): number {
    return index.slice(lineStart, offset).split(WORD_SEPARATOR_PATTERN).length;
  }
  return { start: countWordsUpTo(start) - 1, end: countWordsUpTo(end) };
}

/** Returns the words that a search result shows: `matched`, and the words around it. */
export function getExcerptRange(ayahWordCount: number, matched: WordRange): WordRange {
  const length = Math.min(Math.max(EXCERPT_WORD_COUNT, matched.end - matched.start), ayahWordCount);
  const centeredStart = Math.ceil((matched.start + matched.end - length) / 2);
  const start = clampNumber(centeredStart, 0, ayahWordCount - length);
  return { start, end: start + length };
}
