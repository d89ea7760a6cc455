import { applyEntitlementCheck, getPremiumStatus } from './entitlement-cache';

const EMPTY_CACHE = { purchase: null, incompleteStatus: null };
const VERIFIED_AT = '2027-01-10T12:00:00.000Z';

function buildActiveCheck(changes) {
  const productId = 'premium_monthly';
  const expiresAt = '2027-02-01T00:00:00.000Z';
  const entitlement = { active: true, productId, expiresAt, willRenew: true, ...changes };
  const receipt = { store: 'app-store', productId, purchaseToken: 'token' };
  return { status: 'active', purchase: { entitlement, receipt } };
}

function buildVerifiedCache(changes) {
  return applyEntitlementCheck(EMPTY_CACHE, buildActiveCheck(changes), new Date(VERIFIED_AT));
}

it.each([
  ['none', 'free'],
  ['unavailable', 'free'],
  ['pending', 'pending'],
  ['unverified', 'unverified'],
])('maps a first check of %s to the status %s', (status, expectedStatus) => {
  const now = new Date(VERIFIED_AT);

  const cache = applyEntitlementCheck(EMPTY_CACHE, { status }, now);

  expect(getPremiumStatus(cache, now)).toBe(expectedStatus);
});

it.each([
  ['none', 'free'],
  ['pending', 'pending'],
  ['unavailable', 'active'],
  ['unverified', 'active'],
])(
  'maps a check of %s on the day after a verification to the status %s',
  (status, expectedStatus) => {
    const now = new Date('2027-01-11T12:00:00Z');

    const cache = applyEntitlementCheck(buildVerifiedCache(), { status }, now);

    expect(getPremiumStatus(cache, now)).toBe(expectedStatus);
  },
);

it.each([
  ['active', 'exactly 7 days after', '2027-01-17T12:00:00.000Z'],
  ['unverified', '7 days and 1 ms after', '2027-01-17T12:00:00.001Z'],
  ['active', '5 minutes before', '2027-01-10T11:55:00.000Z'],
  ['unverified', 'over 5 minutes before', '2027-01-10T11:54:59.999Z'],
  ['unverified', 'a year before', '2026-01-10T12:00:00.000Z'],
])('is %s with the clock %s the verification', (expectedStatus, _description, now) => {
  expect(getPremiumStatus(buildVerifiedCache(), new Date(now))).toBe(expectedStatus);
});

it('applies the grace period to a lifetime purchase', () => {
  const cache = buildVerifiedCache({ expiresAt: null, willRenew: false });

  expect(getPremiumStatus(cache, new Date('2027-01-18T12:00:00Z'))).toBe('unverified');
});

it('does not return to the grace period if the clock is set back into it', () => {
  const check = { status: 'unavailable' };
  const lapsedCache = applyEntitlementCheck(buildVerifiedCache(), check, new Date('2027-01-20'));

  const cache = applyEntitlementCheck(lapsedCache, check, new Date('2027-01-12'));

  expect(getPremiumStatus(cache, new Date('2027-01-12'))).toBe('unverified');
});

it('recovers from a clock that was set forward at the next verification', () => {
  const check = { status: 'unavailable' };
  const lapsedCache = applyEntitlementCheck(buildVerifiedCache(), check, new Date('2040-01-01'));

  const cache = applyEntitlementCheck(lapsedCache, buildActiveCheck(), new Date('2027-01-12'));

  expect(getPremiumStatus(cache, new Date('2027-01-12'))).toBe('active');
});

it('presumes that a subscription renewed during the grace period', () => {
  const cache = buildVerifiedCache({ expiresAt: '2027-01-12T00:00:00.000Z' });

  expect(getPremiumStatus(cache, new Date('2027-01-14'))).toBe('active');
});

it.each([
  ['active', '2027-01-11T23:59:59.999Z'],
  ['free', '2027-01-12T00:00:00.000Z'],
])('is %s at %s for a cancelled subscription that ends on 12 January', (expectedStatus, now) => {
  const cache = buildVerifiedCache({ expiresAt: '2027-01-12T00:00:00.000Z', willRenew: false });

  expect(getPremiumStatus(cache, new Date(now))).toBe(expectedStatus);
});
