import { calculateYearlySaving } from './offerings';

const MONTHLY = { productId: 'premium_monthly', price: 10 };

it('compares the yearly price with 12 monthly payments', () => {
  expect(calculateYearlySaving([MONTHLY, { productId: 'premium_yearly', price: 90 }])).toBe(0.25);
});

it.each([119.99, 120, 150])('reports no saving for a yearly price of %d against 120', (price) => {
  expect(calculateYearlySaving([MONTHLY, { productId: 'premium_yearly', price }])).toBeNull();
});

it('reports no saving without a monthly plan', () => {
  expect(calculateYearlySaving([{ productId: 'premium_yearly', price: 90 }])).toBeNull();
});
