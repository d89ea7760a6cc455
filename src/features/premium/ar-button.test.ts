import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/render-app';

it('has a crown for a free user', async () => {
  await renderApp({ path: '/qibla' });

  expect(screen.getByTestId('crown-badge')).toBeVisible();
});

it('has no crown for a premium user', async () => {
  await renderApp({ path: '/qibla', configureServices: ({ billing }) => billing.grantPremium() });

  expect(screen.queryByTestId('crown-badge')).toBeNull();
});
