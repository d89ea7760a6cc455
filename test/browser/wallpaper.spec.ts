import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { completeOnboarding, test } from './fixtures';

// The offsets of the width and height in a PNG's header.
const SIZE_OFFSETS = [16, 20];

test('saves a wallpaper of the simulated phone’s pixel size', async ({ page }) => {
  await completeOnboarding(page);
  await page.getByRole('tab', { name: 'Tools' }).click();
  await page.getByRole('button', { name: 'Lock screen studio' }).click();
  const pendingDownload = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Save to photos' }).click();

  const png = await readFile(await (await pendingDownload).path());
  expect(SIZE_OFFSETS.map((offset) => png.readUInt32BE(offset))).toEqual([1170, 2532]);
});

test('scrolls to the shortcut’s row when the daily refresh is turned on', async ({ page }) => {
  await page.goto('/?scenario=studio-default');

  await page.getByRole('switch', { name: 'Refresh every day' }).click();

  await expect(page.getByRole('button', { name: 'Set up the shortcut' })).toBeInViewport({
    ratio: 0.9,
  });
});
