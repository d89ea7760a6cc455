import { parseArgs } from 'node:util';

import { chromium, type Page } from '@playwright/test';

import { type Language, LANGUAGES } from '../../src/domain/text';
import { getLaunchOptions } from '../chromium';
import { startPreviewServer } from './export-server';
import { listScenarioNames, openScenario, waitUntilSettled } from './scenario-page';

/** `variantName` is `SCENARIO.LANGUAGE.THEME`. */
type ScenarioVisitor = (page: Page, variantName: string) => Promise<unknown>;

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

export const OUTPUT_DIRECTORY = options.output;

export function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function visitThemes(
  page: Page,
  name: string,
  language: Language,
  visitor: ScenarioVisitor,
): Promise<void> {
  const fontScale = options['font-scale'];
  await page.emulateMedia({ colorScheme: 'light' });
  await openScenario(page, name, { language, ...(fontScale && { fontScale }) });
  await visitor(page, `${name}.${language}.light`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitUntilSettled(page);
  await visitor(page, `${name}.${language}.dark`);
}

async function visitLanguage(
  baseURL: string,
  language: Language,
  visitor: ScenarioVisitor,
): Promise<void> {
  const [width = 0, height = 0] = options.size.split('x').map(Number);
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await (
      await browser.newContext({
        baseURL,
        viewport: { width, height },
        deviceScaleFactor: Number(options['pixel-ratio']),
      })
    ).newPage();
    page.setDefaultNavigationTimeout(PAGE_TIMEOUT_MS);
    page.on('pageerror', (error) => reportFailure(`${page.url()}: ${error.message}`));
    const names = (await listScenarioNames(page)).filter(
      (name) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)),
    );
    for (const name of names) {
      await visitThemes(page, name, language, visitor).catch((error: unknown) =>
        reportFailure(`${name}.${language}: ${String(error)}`),
      );
    }
    console.log(`Visited ${names.length} scenarios in "${language}"`);
  } finally {
    await browser.close();
  }
}

/** Opens each scenario that the command line selects, in both languages and both themes. */
export async function visitScenarios(visitor: ScenarioVisitor): Promise<void> {
  const server = await startPreviewServer(options.url);
  try {
    await Promise.all(LANGUAGES.map((language) => visitLanguage(server.url, language, visitor)));
  } finally {
    await server.close();
  }
}
