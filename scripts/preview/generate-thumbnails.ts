import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { BACKGROUND_IDS } from '../../src/domain/wallpaper';
import { getLaunchOptions } from '../chromium';
import { startPreviewServer } from './export-server';

const OUTPUT_DIRECTORY = 'assets/images/backgrounds';

/** Draws in the preview, since the backgrounds' code needs React Native Skia. */
async function generateThumbnails(): Promise<void> {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.goto(server.url);
    await page.waitForFunction(() => 'renderThumbnail' in window);
    for (const backgroundId of BACKGROUND_IDS) {
      const png = await page.evaluate((id) => window.renderThumbnail(id), backgroundId);
      writeFileSync(`${OUTPUT_DIRECTORY}/${backgroundId}.png`, png);
    }
    console.log(`Wrote ${BACKGROUND_IDS.length} images to ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    await server.close();
  }
}

void generateThumbnails();
