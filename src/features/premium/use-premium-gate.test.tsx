import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { pressButton } from '../../../test/support/render-app';
import { returnToForeground, startScenarioRuntime } from '../../../test/support/runtime';
import { AppProviders } from '../../runtime/app-providers';
import { Button, ToastProvider } from '../../ui';
import { PaywallScreen } from './paywall-screen';
import { usePremiumGate } from './use-premium-gate';

async function pressGatedButton(scenario) {
  const runtime = startScenarioRuntime(scenario);
  const action = jest.fn();
  function GatedScreen() {
    const runWithPremium = usePremiumGate();
    return <Button label="Save" onPress={() => runWithPremium(action)} />;
  }
  function Layout() {
    return (
      <ToastProvider>
        <Stack />
      </ToastProvider>
    );
  }
  renderRouter(
    { _layout: Layout, index: GatedScreen, paywall: PaywallScreen },
    { wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders> },
  );
  await pressButton('Save');
  return { action, billing: runtime.services.billing };
}

it('runs the action at once for a premium user', async () => {
  const { action } = await pressGatedButton({
    configureServices: ({ billing }) => billing.grantPremium(),
  });

  expect(action).toHaveBeenCalledTimes(1);
});

it('runs the action after a purchase', async () => {
  const { action } = await pressGatedButton();

  await pressButton('Continue');

  expect(action).toHaveBeenCalledTimes(1);
});

it('discards the action if the Paywall is closed', async () => {
  const { action, billing } = await pressGatedButton();

  await pressButton('Close');
  billing.grantPremium();
  await returnToForeground();

  expect(action).not.toHaveBeenCalled();
});
