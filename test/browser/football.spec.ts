import { expect } from '@playwright/test';

import { getDevServerUrl } from '../../dev/server/address';
import { buildDevServer } from '../../dev/server/build-dev-server';
import { completeOnboarding, test as baseTest } from './fixtures';

const test = baseTest.extend({
  /** A second server that receives the page's requests, so that stopping it affects no other test. */
  server: async ({ page, baseURL }, runTest) => {
    const server = buildDevServer();
    const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
    const sharedServerUrl = getDevServerUrl(Number(new URL(baseURL).port));
    await page.route(`${sharedServerUrl}/**`, (route) =>
      route.continue({ url: route.request().url().replace(sharedServerUrl, serverUrl) }),
    );
    await runTest(server);
    await server.close();
  },
});

async function openFootball(page) {
  await completeOnboarding(page);
  await page.getByRole('tab', { name: 'Tools' }).click();
  await page.getByRole('button', { name: /^Football/ }).click();
}

function getLiveFixture(page) {
  return page.getByRole('button', { name: /, Live/ });
}

test('shows where to watch the live match of the server that `npm run dev` starts', async ({
  page,
}) => {
  await openFootball(page);

  await getLiveFixture(page).click();

  await expect(page.getByText('This match’s broadcasters')).toBeVisible();
});

test.describe('after the server stops', () => {
  test.use({ expectedErrorPattern: /ERR_CONNECTION_REFUSED/ });

  test('shows the cached fixtures and logos under the offline banner', async ({ page, server }) => {
    const logos = getLiveFixture(page).locator('img[src^="data:image/png"]');
    await openFootball(page);
    await expect(logos).toHaveCount(2);

    await server.close();
    await page.reload();

    await expect(page.getByText(/^You’re offline\.\sUpdated/)).toBeVisible();
    await expect(logos).toHaveCount(2);
  });
});
