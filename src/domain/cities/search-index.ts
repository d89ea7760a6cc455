import { normalizeSearchText } from '../text';

// The index is one string, so that a search is a few native `indexOf` scans. Each city has a line
// of keys followed by its row index:
//
//   =mecca;~makkah;~makkahalmukarramah;#312

/** Starts a key of the displayed name. */
export const NAME_MARKER = '=';
/** Starts a key of another spelling, or of the displayed name without its first words. */
export const ALIAS_MARKER = '~';
export const KEY_TERMINATOR = ';';

const ROW_MARKER = '#';

// "ال", and its transliterations as a separate word: "Al Ain", "Ar Rass", "El Jadida".
const ARTICLE_PATTERN = /(^| )(?:ال(?=\S)|(?:[ae](?:l|d|dh|n|r|s|sh|t|th|z)) )/g;

// Hermes stores ASCII in one byte per character, so the index writes ا to ي as A to d.
const ARABIC_LETTER_PATTERN = /[ا-ي]/g;
const ASCII_OFFSET = 'A'.charCodeAt(0) - 'ا'.charCodeAt(0);

/** Returns `key` as the index stores it. */
export function encodeKey(key: string): string {
  return key.replace(ARABIC_LETTER_PATTERN, (letter) =>
    String.fromCharCode(letter.charCodeAt(0) + ASCII_OFFSET),
  );
}

export function hasArabicLetter(text: string): boolean {
  return /[\u0600-\u06FF]/.test(text);
}

/**
 * Returns the keys of a name or query, with and without its articles. A key has no spaces and no
 * doubled Latin letters, since transliterations differ in both: "Abu Dhabi", "Abudhabi"; "Jeddah", "Jedah".
 */
export function createSearchKeys(text: string): string[] {
  const words = normalizeSearchText(text);
  const keys = [words, words.replace(ARTICLE_PATTERN, '$1')].map((key) =>
    key.replaceAll(' ', '').replace(/([a-z])\1+/g, '$1'),
  );
  return [...new Set(keys)].filter((key) => key !== '');
}

export function createIndexLine(rowIndex: number, nameKeys: string[], aliasKeys: string[]): string {
  const markedKeys = [
    ...nameKeys.map((key) => NAME_MARKER + encodeKey(key) + KEY_TERMINATOR),
    ...aliasKeys.map((key) => ALIAS_MARKER + encodeKey(key) + KEY_TERMINATOR),
  ];
  return markedKeys.length === 0 ? '' : `${markedKeys.join('')}${ROW_MARKER}${rowIndex}\n`;
}

/** Returns the row indexes of the first `maxCount` lines that contain `pattern`. */
export function findIndexRows(index: string, pattern: string, maxCount: number): number[] {
  const rowIndexes: number[] = [];
  let matchOffset = index.indexOf(pattern);
  while (matchOffset !== -1 && rowIndexes.length < maxCount) {
    const rowOffset = index.indexOf(ROW_MARKER, matchOffset) + 1;
    const lineEndOffset = index.indexOf('\n', rowOffset);
    rowIndexes.push(Number(index.slice(rowOffset, lineEndOffset)));
    matchOffset = index.indexOf(pattern, lineEndOffset);
  }
  return rowIndexes;
}
