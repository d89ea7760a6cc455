import { expect } from '@playwright/test';

import { test } from './fixtures';

test('turns to the next page on a drag to the right', async ({ page }) => {
  await page.goto('/?scenario=quran-page-293');
  await page.getByTestId('page-293').waitFor();

  await page.mouse.move(60, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByTestId('page-294')).toBeInViewport({ ratio: 0.99 });
});

test('keeps the ayah of the text view when the window is resized', async ({ page }) => {
  await page.goto('/?scenario=quran-text-default');
  await page.getByTestId('ayah-18-1').waitFor();

  await page.setViewportSize({ width: 820, height: 1180 });

  // Only the taller window shows the fifth ayah.
  await expect(page.getByTestId('ayah-18-5')).toBeInViewport();
});
