import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { PREMIUM_SCENARIOS } from '../../../dev/scenarios/premium';
import { buildActiveCheck } from '../../../dev/stand-ins/fake-billing';
import { pressButton, renderApp } from '../../../test/support/render-app';

it('leads a free user to the Paywall', async () => {
  await renderApp({ path: '/settings' });

  await pressButton(/^Premium/);

  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
});

it.each([
  ['premium-plan-yearly', 'Renews on 18 January 2028'],
  ['premium-plan-cancelled', 'Active until 17 February 2027'],
  ['premium-plan-lifetime', 'Paid once, yours to keep'],
  ['paywall-reconnect', 'Reconnect to confirm your purchase'],
])('describes the plan in %s', async (scenarioName, expectedText) => {
  await renderApp({ ...PREMIUM_SCENARIOS[scenarioName], path: '/settings' });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('shows no past renewal date', async () => {
  await renderApp({
    path: '/settings',
    configureServices: ({ billing }) => {
      billing.check = buildActiveCheck('premium_monthly', new Date('2026-12-17'));
    },
  });

  expect(screen.getByText('The renewal will be confirmed when you’re online')).toBeVisible();
});

it.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
])('links to the subscription page on %s', async (platform, expectedUrl) => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp({
    path: '/settings',
    configureServices: ({ billing, device }) => {
      billing.grantPremium();
      device.platform = platform;
    },
  });

  await pressButton(/^Manage subscription/);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
