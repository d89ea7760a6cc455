export type Direction = 'ltr' | 'rtl';

// The first group has the Hebrew and Arabic letters; the second, the Latin, Greek and Cyrillic ones.
const LETTER_PATTERN =
  /([\u05D0-\u05EA\u0620-\u064A\u0671-\u06D3])|([A-Za-z\u00C0-\u02AF\u0370-\u0481])/;

/** Returns the direction of the first letter of `text`, or null if it has no letter. */
export function findTextDirection(text: string): Direction | null {
  const match = LETTER_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  return match[1] === undefined ? 'ltr' : 'rtl';
}
