import { expect } from '@playwright/test';

import { test } from './fixtures';

test('faces the Qibla once the simulated phone is turned to it', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/?scenario=qibla-turn');
  await page.getByText('Turn right 59°').waitFor();

  await page.getByRole('slider', { name: /^Heading/ }).fill('244');

  await expect(page.getByText('You are facing the Qibla')).toBeVisible();
});
