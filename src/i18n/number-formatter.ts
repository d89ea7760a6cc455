import { convertToArabicDigits, type DigitSet } from '../domain/text';

export interface NumberFormatter {
  digitSet: DigitSet;
  /** Converts the Latin digits in `text` to the user's digit set. */
  formatDigits: (text: string) => string;
  /** Rounds to at most `maxFractionDigits`, with no grouping separator. */
  formatNumber: (value: number, maxFractionDigits?: number) => string;
  /** Returns "+2", "0" or "−2". */
  formatSignedNumber: (value: number) => string;
  /** Returns "78%" for 0.78. */
  formatPercent: (fraction: number) => string;
  formatDegrees: (degrees: number, maxFractionDigits?: number) => string;
}

const ARABIC_DECIMAL_SEPARATOR = '٫';
// The Arabic letter mark keeps a sign after its digits in a text that has no letter.
const UNIT_SIGNS = {
  arabic: { degree: '°\u061C', percent: '٪\u061C' },
  latin: { degree: '°', percent: '%' },
};
// Keeps the sign to the left of the digits in a right-to-left paragraph.
const LEFT_TO_RIGHT_MARK = '\u200E';

export function createNumberFormatter(digitSet: DigitSet): NumberFormatter {
  function formatDigits(text: string): string {
    return digitSet === 'arabic' ? convertToArabicDigits(text) : text;
  }

  function formatNumber(value: number, maxFractionDigits = 0): string {
    const text = formatDigits(String(Number(value.toFixed(maxFractionDigits))));
    return digitSet === 'arabic' ? text.replace('.', ARABIC_DECIMAL_SEPARATOR) : text;
  }

  function formatSignedNumber(value: number): string {
    const magnitude = formatNumber(Math.abs(value));
    const sign = value > 0 ? '+' : '−';
    return value === 0 ? magnitude : LEFT_TO_RIGHT_MARK + sign + magnitude;
  }

  return {
    digitSet,
    formatDigits,
    formatNumber,
    formatSignedNumber,
    formatPercent: (fraction) => formatNumber(100 * fraction) + UNIT_SIGNS[digitSet].percent,
    formatDegrees: (degrees, maxFractionDigits) =>
      formatNumber(degrees, maxFractionDigits) + UNIT_SIGNS[digitSet].degree,
  };
}
