export const DIGIT_SETS = ['latin', 'arabic'] as const;

export type DigitSet = (typeof DIGIT_SETS)[number];

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

export function convertToArabicDigits(text: string): string {
  return text.replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)));
}

/** Converts Arabic-Indic digits (U+0660) and their Persian and Urdu forms (U+06F0). */
export function convertToLatinDigits(text: string): string {
  // Both ranges start at a multiple of 16.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
