import { formatPrice } from './format-price';

it.each([
  ['SAR 49.99', 49.99, 'SAR 4.17'],
  ['$9.99', 9.99, '$0.83'],
  ['14,99 €', 14.99, '1,25 €'],
  ['KWD 3.990', 3.99, 'KWD 0.333'],
  ['Rp 199.000', 199_000, 'Rp 16.583'],
  ['Rs 2,900.00', 2900, 'Rs 241.67'],
  ['₺1.199,99', 1199.99, '₺100,00'],
  ['٤٩٫٩٩ ر.س.', 49.99, '4.17 ر.س.'],
])('writes a twelfth of %s in the same layout', (displayPrice, price, expectedText) => {
  expect(formatPrice({ price, displayPrice }, price / 12, 'latin')).toBe(expectedText);
});

it.each([
  ['SAR 49.99', 49.99, 'SAR ٤٩٫٩٩'],
  ['EGP 1,299.99', 1299.99, 'EGP ١٬٢٩٩٫٩٩'],
  ['Rp 199.000', 199_000, 'Rp ١٩٩٬٠٠٠'],
])('converts the digits and separators of %s to Arabic', (displayPrice, price, expectedText) => {
  expect(formatPrice({ price, displayPrice }, price, 'arabic')).toBe(expectedText);
});

it('returns null if the text abbreviates the price', () => {
  expect(formatPrice({ price: 49_000, displayPrice: 'Rp 49rb' }, 4083, 'latin')).toBeNull();
});
