import { expect } from '@playwright/test';

import { completeOnboarding, test } from './fixtures';

const CALENDAR_FILE = {
  name: 'Family.ics',
  mimeType: 'text/calendar',
  buffer: Buffer.from(
    'BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:1\nSUMMARY:زيارة\\, 🌙\nDTSTART:20270201T090000\nEND:VEVENT\nEND:VCALENDAR',
  ),
};

async function chooseFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles(file);
}

test('recognizes an imported event in its own export after a reload', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/backup/import');
  await chooseFile(page, CALENDAR_FILE);
  await page.getByRole('button', { name: 'Add 1 event' }).click();
  await page.getByRole('heading', { name: '1 event added' }).waitFor();

  await page.goto('/backup');
  await page.getByRole('button', { name: 'Export all events' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share the file' }).click();
  await page.getByRole('button', { name: 'Import a calendar' }).click();
  await chooseFile(page, await (await download).path());

  await expect(page.getByRole('heading', { name: 'Already in your calendar' })).toBeVisible();
});
