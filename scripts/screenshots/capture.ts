import { parseArgs } from 'node:util';

import { chromium, type Page } from '@playwright/test';

import { type Language, LANGUAGES } from '../../src/domain/text';
import { getLaunchOptions } from '../chromium';
import { startPreviewServer } from '../preview-server';
import { listScenarioNames, openScenario, waitUntilSettled } from './scenario-page';

const PAGE_TIMEOUT_MS = 240_000;

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', default: '390x844' },
    'font-scale': { type: 'string' },
    'pixel-ratio': { type: 'string', default: '2' },
    output: { type: 'string', default: 'output/screenshots' },
    /** The address of a running preview. Absent: a new production export. */
    url: { type: 'string' },
  },
});

async function captureScenario(page: Page, name: string, language: Language): Promise<void> {
  const fontScale = options['font-scale'];
  await page.emulateMedia({ colorScheme: 'light' });
  await openScenario(page, name, { language, ...(fontScale && { fontScale }) });
  await page.screenshot({ path: `${options.output}/${name}.${language}.light.png` });
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitUntilSettled(page);
  await page.screenshot({ path: `${options.output}/${name}.${language}.dark.png` });
}

async function captureLanguage(baseURL: string, language: Language): Promise<void> {
  const [width = 0, height = 0] = options.size.split('x').map(Number);
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({
      baseURL,
      viewport: { width, height },
      deviceScaleFactor: Number(options['pixel-ratio']),
    });
    page.setDefaultNavigationTimeout(PAGE_TIMEOUT_MS);
    page.on('pageerror', (error) => console.error(`${page.url()}: ${error.message}`));
    const names = (await listScenarioNames(page)).filter(
      (name) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)),
    );
    for (const name of names) {
      await captureScenario(page, name, language);
    }
    console.log(`Captured ${names.length} scenarios in "${language}" to ${options.output}`);
  } finally {
    await browser.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const server = options.url === undefined ? await startPreviewServer() : null;
  try {
    await Promise.all(
      LANGUAGES.map((language) => captureLanguage(server?.url ?? options.url ?? '', language)),
    );
  } finally {
    await server?.close();
  }
}

void captureScreenshots();
