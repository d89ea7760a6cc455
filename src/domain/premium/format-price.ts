import { convertToArabicDigits, convertToLatinDigits, type DigitSet } from '../text';
import type { Offering } from './offerings';

// From the first digit to the last, with any separators between them.
const NUMBER_PATTERN = /\d(?:.*\d)?/;
const FRACTION_DIGIT_COUNTS = [0, 1, 2, 3];

/** Writes `digits` over the last digits of `template`, and drops what precedes them. */
function fillTemplate(template: string, digits: string): string {
  const separators = template.split(/\d/).slice(-digits.length);
  return digits.replace(/\d/g, (digit, index: number) => digit + (separators[index] ?? ''));
}

function applyDigitSet(number: string, hasFraction: boolean, digitSet: DigitSet): string {
  if (digitSet === 'latin') {
    return number.replace(/٬/g, ',').replace('٫', '.');
  }
  // A period between Arabic-Indic digits reads as a zero.
  const groupedNumber = number.replace(/\D/g, '٬');
  return convertToArabicDigits(
    hasFraction ? groupedNumber.replace(/٬(?=\d+$)/, '٫') : groupedNumber,
  );
}

/**
 * Formats `amount`, which is at most `offering.price`, with the currency and layout of the store's
 * own text. Returns null if that text does not spell out the price, as in "Rp 49rb".
 */
export function formatPrice(offering: Offering, amount: number, digitSet: DigitSet): string | null {
  const text = convertToLatinDigits(offering.displayPrice);
  const template = NUMBER_PATTERN.exec(text)?.[0] ?? '';
  const minorUnits = Number(template.replace(/\D/g, ''));
  const fractionDigitCount = FRACTION_DIGIT_COUNTS.find(
    (count) => Math.round(offering.price * 10 ** count) === minorUnits,
  );
  if (fractionDigitCount === undefined) {
    return null;
  }
  const number = fillTemplate(template, amount.toFixed(fractionDigitCount).replace('.', ''));
  return text.replace(NUMBER_PATTERN, applyDigitSet(number, fractionDigitCount > 0, digitSet));
}
