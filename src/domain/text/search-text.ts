import { convertToLatinDigits } from './digits';

// Letters that Unicode does not decompose, and the letters that people type for them.
const LETTER_REPLACEMENTS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ə: 'a',
  ٱ: 'ا',
  ة: 'ه',
  ہ: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

// Combining marks (accents, vowel marks, hamza on a carrier), invisible format characters,
// standalone hamza, tatweel and apostrophes.
const IGNORED_PATTERN = /[\p{M}\p{Cf}\u0621\u0640'`‘’ʻʼʾʿ]/gu;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/gu;

/** Returns the words of `text`, separated by single spaces, without case or spelling variants. */
export function normalizeSearchText(text: string): string {
  return convertToLatinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}
