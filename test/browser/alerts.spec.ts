import { expect } from '@playwright/test';

import { test } from './fixtures';

test('shows a due notification as a banner', async ({ page }) => {
  await page.goto('/?scenario=alerts-notification-due&language=en');

  await expect(page.getByTestId('notification-banner')).toContainText('Asr in 15 minutes');
});

test('plays the adhan for a test alert, until the user stops it', async ({ page }) => {
  await page.goto('/?scenario=alerts-ready&language=en');

  await page.getByRole('button', { name: 'Send a test alert' }).click();
  await page.getByRole('button', { name: 'Stop', exact: true }).click();

  await expect(page.getByTestId('adhan-player')).toBeHidden();
});
