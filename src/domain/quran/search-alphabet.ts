// The search index is the text without vowel marks, one ayah per line. It is transliterated to
// ASCII, which Hermes stores in one byte per character. Where the Uthmani spelling differs from
// the modern one, it holds a symbol that accepts both.

const ARABIC_LETTERS = 'ابتثجحخدذرزسشصضطظعغفقكلمنهوي';
const LETTER_SYMBOLS = 'abtvjHxdVrzscSDTZEgfqklmnhwy';

interface VariantSymbol {
  symbol: string;
  /** The query characters that match it. */
  letters: string;
  /** Whether a query may omit it. */
  isOptional: boolean;
}

export const VARIANT_SYMBOLS = {
  optionalAlef: { symbol: 'A', letters: 'ا', isOptional: true },
  optionalWaw: { symbol: 'W', letters: 'و', isOptional: true },
  optionalYa: { symbol: 'Y', letters: 'ي', isOptional: true },
  optionalLam: { symbol: 'L', letters: 'ل', isOptional: true },
  optionalNun: { symbol: 'N', letters: 'ن', isOptional: true },
  optionalSpace: { symbol: '_', letters: '', isOptional: true },
  hamza: { symbol: 'Q', letters: 'اوي', isOptional: true },
  alefOrWaw: { symbol: 'O', letters: 'او', isOptional: false },
  alefOrYa: { symbol: 'M', letters: 'اي', isOptional: false },
  taOrHa: { symbol: 'P', letters: 'ته', isOptional: false },
  sinOrSad: { symbol: 'C', letters: 'سص', isOptional: false },
} satisfies Record<string, VariantSymbol>;

/** Returns the index symbol of a normalized Arabic letter, and '' for any other character. */
export function transliterateLetter(letter: string): string {
  return LETTER_SYMBOLS.charAt(ARABIC_LETTERS.indexOf(letter));
}
