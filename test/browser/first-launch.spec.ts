import { expect } from '@playwright/test';

import { completeOnboarding, test } from './fixtures';

test('shows the published times of a chosen city, also after a reload', async ({ page }) => {
  await page.clock.setSystemTime(new Date('2027-05-17T10:00:00+03:00'));
  await completeOnboarding(page);

  await page.reload();

  await expect(page.getByLabel('Dhuhr, 11:50 AM, next')).toBeVisible();
});

test('mirrors the tab bar when the language changes to Arabic', async ({ page }) => {
  await page.goto('/?scenario=settings-top');

  await page.getByRole('button', { name: 'Language English' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();

  const homeTab = await page.getByRole('tab', { name: 'الرئيسية' }).boundingBox();
  const settingsTab = await page.getByRole('tab', { name: 'الإعدادات' }).boundingBox();
  expect(homeTab.x).toBeGreaterThan(settingsTab.x);
});
