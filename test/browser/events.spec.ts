import { expect } from '@playwright/test';

import { completeOnboarding, test } from './fixtures';

test('finds a new weekly series after a reload', async ({ page }) => {
  await page.clock.setSystemTime(new Date('2027-01-18T13:00:00+03:00'));
  await completeOnboarding(page);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: 'New event' }).click();
  await page.getByLabel('Title').fill('Quran circle');
  await page.getByRole('button', { name: 'Repeat' }).click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.waitForURL('**/calendar');

  await page.reload();
  await page.getByRole('radio', { name: '25 January' }).click();

  await expect(page.getByRole('button', { name: /^Quran circle.*repeats$/ })).toBeVisible();
});
