import { expect } from '@playwright/test';

import { completeOnboarding, test } from './fixtures';

async function buyPremiumFromQibla(page) {
  await completeOnboarding(page);
  await page.getByRole('tab', { name: 'Qibla' }).click();
  await page.getByRole('button', { name: 'AR', exact: true }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Returns the distance from the center of the screen; right is positive. */
async function getMarkerOffsetX(page) {
  const { x, width } = await page.getByTestId('kaaba-marker').boundingBox();
  return x + width / 2 - page.viewportSize().width / 2;
}

test('reaches AR after a purchase', async ({ page }) => {
  await buyPremiumFromQibla(page);

  await expect(page.getByRole('heading', { name: 'AR Qibla' })).toBeVisible();
});

test('keeps premium after a reload', async ({ page }) => {
  await buyPremiumFromQibla(page);
  await page.getByRole('heading', { name: 'AR Qibla' }).waitFor();

  await page.goto('/settings');

  await expect(page.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
});

test('shows the purchase button without scrolling on the shortest screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await page.goto('/?scenario=paywall-plans');

  await expect(page.getByRole('button', { name: 'Continue' })).toBeInViewport({ ratio: 1 });
});

test('centers the marker when the camera faces the Qibla', async ({ page }) => {
  await page.goto('/?scenario=ar-qibla-aligned');

  await expect(page.getByTestId('kaaba-marker')).toHaveCSS('opacity', '1');
  await expect.poll(() => getMarkerOffsetX(page).then(Math.abs)).toBeLessThan(2);
});

test('does not mirror the marker in Arabic', async ({ page }) => {
  // The Qibla is 11° to the right of the camera.
  await page.goto('/?scenario=ar-qibla-in-view&language=ar');

  await expect.poll(() => getMarkerOffsetX(page)).toBeGreaterThan(50);
});
