import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { parseServerConfig } from '../../server/config';
import { type Crest, readClubs } from '../../server/feed/read-clubs';
import { getLogoFileName, LOGOS_DIRECTORY_NAME } from '../../server/feed/read-logos';
import { exitWithError } from '../../server/start-server';
import { SHIELD_FIELD_TRANSFORM, SHIELD_PATH } from '../../src/features/football/shield-path';
import { createStarPath } from '../../src/ui/art/star-path';
import { getLaunchOptions } from '../chromium';

// The largest crest in the app is 64 points, on a screen with 3 pixels a point.
const IMAGE_SIZE = 192;
const FONT_PATH =
  require.resolve('@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf');

function drawCrest({ monogram, fill, trim, text }: Crest): string {
  const fontUrl = `data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}`;
  return `
    <style>@font-face { font-family: Plex; src: url(${fontUrl}) } body { margin: 0 }</style>
    <svg viewBox="0 0 100 100" style="display:block">
      <clipPath id="field"><path d="${SHIELD_PATH}" transform="${SHIELD_FIELD_TRANSFORM}"/></clipPath>
      <path d="${SHIELD_PATH}" fill="${trim}" stroke="${fill}" stroke-width="3" stroke-linejoin="round"/>
      <g clip-path="url(#field)">
        <rect width="100" height="100" fill="${fill}"/>
        <rect x="50" width="50" height="100" fill-opacity="0.08"/>
        <path d="M0 58L50 76L100 58" fill="none" stroke="${trim}" stroke-width="6"/>
      </g>
      <path d="${createStarPath(50, 25, 6.5)}" fill="${text}"/>
      <text x="50" y="57" text-anchor="middle" font-family="Plex" font-size="27" fill="${text}">${monogram}</text>
    </svg>`;
}

/** Draws only the logos that are missing, so that a licensed file is never replaced. */
async function generateCrests(): Promise<void> {
  const { dataDirectory } = parseServerConfig(process.env);
  const clubs = readClubs(dataDirectory);
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const club of clubs) {
    const logoPath = path.join(dataDirectory, LOGOS_DIRECTORY_NAME, getLogoFileName(club));
    if (club.crest && !existsSync(logoPath)) {
      await page.setContent(drawCrest(club.crest));
      await page.screenshot({ path: logoPath, omitBackground: true });
      console.log(`Wrote ${logoPath}`);
    }
  }
  await browser.close();
}

generateCrests().catch(exitWithError);
