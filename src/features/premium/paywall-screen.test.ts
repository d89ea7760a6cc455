import { screen } from '@testing-library/react-native';

import { PREMIUM_SCENARIOS } from '../../../dev/scenarios/premium';
import { buildActiveCheck } from '../../../dev/stand-ins/fake-billing';
import { pressButton, pressControl, renderApp, restartApp } from '../../../test/support/render-app';
import { returnToForeground } from '../../../test/support/runtime';

const MONTHLY_OFFERING = { productId: 'premium_monthly', price: 2, displayPrice: '$2.00' };
const SUCCESS_MESSAGE = 'Premium is unlocked. Thank you!';
const RECONNECT_TITLE = 'Reconnect to confirm your purchase';

function renderPaywall(billingState = {}) {
  return renderApp({
    path: '/paywall',
    configureServices: ({ billing }) => Object.assign(billing, billingState),
  });
}

describe('the plans', () => {
  it('show the store’s prices', async () => {
    await renderPaywall();

    expect(screen.getByRole('radio', { name: /Lifetime/ })).toHaveTextContent(/SAR 129\.99/);
  });

  it('show the yearly saving', async () => {
    await renderPaywall();

    // 1 - 49.99 / (12 × 7.99) = 0.479
    expect(screen.getByRole('radio', { name: /Yearly/ })).toHaveTextContent(/Save 48%/);
  });

  it.each([
    [/Monthly/, 'Renews at SAR 7.99 a month until you cancel.'],
    [/Yearly/, 'Renews at SAR 49.99 a year until you cancel.'],
    [/Lifetime/, 'One payment of SAR 129.99. Nothing renews.'],
  ])('state the renewal terms of %s', async (planName, expectedTerms) => {
    await renderPaywall();

    await pressControl('radio', planName);

    expect(screen.getByText(expectedTerms)).toBeVisible();
  });

  it('keep the order of a price inside an Arabic sentence', async () => {
    await renderApp({ path: '/paywall', settings: { language: 'ar' } });

    expect(screen.getByText('أي \u2068SAR ٤٫١٧\u2069 شهريًا')).toBeVisible();
  });

  it('start with the first plan if the store does not sell the yearly one', async () => {
    await renderPaywall({ offerings: [MONTHLY_OFFERING] });

    expect(screen.getByRole('radio', { name: /Monthly/ })).toBeChecked();
  });

  it('have a loading state', async () => {
    await renderApp(PREMIUM_SCENARIOS['paywall-loading']);

    expect(screen.getByText('Loading prices…')).toBeVisible();
  });

  it('load on a retry after the store was unavailable', async () => {
    const { services } = await renderPaywall({ offerings: null });
    services.billing.offerings = [MONTHLY_OFFERING];

    await pressButton('Try again');

    expect(screen.getByText('$2.00')).toBeVisible();
  });

  it('report a retry that fails', async () => {
    await renderPaywall({ offerings: null });

    await pressButton('Try again');

    expect(screen.getByText('The store still isn’t available.')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('requests the selected plan', async () => {
    const { services } = await renderPaywall();
    await pressControl('radio', /Lifetime/);

    await pressButton('Continue');

    expect(services.billing.requestedProductIds).toEqual(['premium_lifetime']);
  });

  it('closes the Paywall on success', async () => {
    await renderPaywall();

    await pressButton('Continue');

    expect(screen.queryByRole('heading', { name: 'Premium' })).toBeNull();
  });

  it('cannot be requested twice', async () => {
    const { services } = await renderApp(PREMIUM_SCENARIOS['paywall-purchasing']);
    await pressButton('Continue');

    await pressButton('Completing your purchase…');

    expect(services.billing.requestedProductIds).toHaveLength(1);
  });

  it('is silent if it is cancelled', async () => {
    await renderPaywall({ purchaseOutcome: 'cancelled' });

    await pressButton('Continue');

    expect(screen.queryByText(/The purchase/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  it.each([
    ['refused', /^The purchase didn’t go through/],
    ['none', /^The purchase couldn’t be confirmed/],
    ['pending', 'Your payment is pending'],
    ['unverified', RECONNECT_TITLE],
    ['active', SUCCESS_MESSAGE],
  ])('explains the outcome %s', async (purchaseOutcome, expectedText) => {
    await renderPaywall({ purchaseOutcome });

    await pressButton('Continue');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('changes nothing if it is refused', async () => {
    const { stores } = await renderPaywall({ purchaseOutcome: 'refused' });
    const initialCache = stores.entitlement.getState();

    await pressButton('Continue');

    expect(stores.entitlement.getState()).toBe(initialCache);
  });

  it('succeeds when its pending payment is approved', async () => {
    const { services } = await renderPaywall({ check: { status: 'pending' } });
    services.billing.grantPremium();

    await returnToForeground();

    expect(screen.getByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });
});

it.each([
  [SUCCESS_MESSAGE, buildActiveCheck('premium_lifetime', new Date(0))],
  ['This store account has no purchase to restore.', { status: 'none' }],
  [/^Purchases couldn’t be restored/, { status: 'unavailable' }],
])('answers a restore with %s', async (expectedText, restorableCheck) => {
  await renderPaywall({ restorableCheck });

  await pressButton('Restore purchases');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('for a subscriber verified on 18 January at 13:42:24', () => {
  async function restartOffline(now) {
    const runtime = await renderApp(PREMIUM_SCENARIOS['paywall-already-premium']);
    runtime.services.billing.check = { status: 'unavailable' };
    runtime.services.clock.fixedInstant = new Date(now);
    return restartApp(runtime, '/paywall');
  }

  it.each([
    ['You have Premium', '2027-01-25T13:42:24+03:00'],
    [RECONNECT_TITLE, '2027-01-25T13:42:25+03:00'],
    [RECONNECT_TITLE, '2027-01-17T13:42:24+03:00'],
  ])('shows "%s" and no plans offline at %s', async (expectedTitle, now) => {
    await restartOffline(now);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('unlocks premium on a retry that reaches the server', async () => {
    const { services } = await restartOffline('2027-02-01');
    services.billing.grantPremium();

    await pressButton('Try again');

    expect(screen.getByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });

  it('reports a retry that fails', async () => {
    await restartOffline('2027-02-01');

    await pressButton('Try again');

    expect(screen.getByText(/^Still no connection/)).toBeOnTheScreen();
  });
});

it.each([
  ['Terms', 'Terms of use'],
  ['Privacy', 'Privacy policy'],
])('opens %s', async (linkName, expectedTitle) => {
  await renderPaywall();

  await pressButton(linkName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
});
