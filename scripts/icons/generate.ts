import { chromium } from '@playwright/test';

import { createStarPath, createStarPatternPath } from '../../src/ui/art/star-path';
import { BRAND_COLORS } from '../../src/ui/theme/colors';
import { getLaunchOptions } from '../chromium';

// All drawings use a 100 × 100 view box.
const DEFINITIONS = `
  <linearGradient id="green" x2="0" y2="1">
    <stop stop-color="${BRAND_COLORS.green}"/><stop offset="1" stop-color="${BRAND_COLORS.deepGreen}"/>
  </linearGradient>
  <linearGradient id="gold" x2="0" y2="1">
    <stop stop-color="#F7DE9E"/><stop offset="0.6" stop-color="${BRAND_COLORS.gold}"/><stop offset="1" stop-color="#CFA04A"/>
  </linearGradient>`;

const BACKGROUND = `
  <rect width="100" height="100" fill="url(#green)"/>
  <path d="${createStarPatternPath(100, 100, 25)}" fill="none" stroke="${BRAND_COLORS.gold}" stroke-opacity="0.1" stroke-width="0.3"/>
  <path d="${createStarPath(50, 50, 38)}" fill="${BRAND_COLORS.deepGreen}"/>`;

/** Returns the crescent inside the star, centered; a `scale` of 1 fills the view box. */
function drawEmblem(scale: number, paint = 'url(#gold)'): string {
  return `
    <g transform="translate(50 50) scale(${scale})">
      <path d="${createStarPath(0, 0, 46)}" fill="none" stroke="${paint}" stroke-width="4.5"/>
      <path d="M2 -22A22 22 0 1 0 20.8 7.2A17.6 17.6 0 0 1 2 -22Z" fill="${paint}"/>
    </g>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, content: BACKGROUND + drawEmblem(0.82) },
  // Android masks an adaptive icon to as little as the central 61%.
  { name: 'adaptive-icon', size: 1024, content: drawEmblem(0.56) },
  { name: 'splash-icon', size: 640, content: drawEmblem(1) },
  { name: 'notification-icon', size: 96, content: drawEmblem(0.96, 'white') },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block"><defs>${DEFINITIONS}</defs>${content}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
