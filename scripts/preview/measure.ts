import { parseArgs } from 'node:util';

import { type Browser, chromium, type Locator, type Page } from '@playwright/test';

import { createRange, getElement } from '../../src/domain/math';
import { getLaunchOptions } from '../chromium';
import { startPreviewServer } from './export-server';
import { type Interaction, INTERACTIONS } from './interactions';
import { TIMER_SCRIPT, type Timing } from './page-timer';
import { waitUntilSettled } from './scenario-page';

/** By interaction name. */
type Timings = Map<string, Timing>;

const PRESS_DURATION_MS = 100;

const { values: options } = parseArgs({
  options: {
    events: { type: 'string', default: '0,1000,10000' },
    runs: { type: 'string', default: '3' },
    throttling: { type: 'string', default: '4' },
    /** The address of a running preview. Absent: a new production export. */
    url: { type: 'string' },
  },
});

/** Waits until a whole settling period changes no figure. */
async function readTiming(page: Page, previousTiming?: Timing): Promise<Timing> {
  await waitUntilSettled(page);
  const timing = await page.evaluate(() => window.timing);
  return JSON.stringify(timing) === JSON.stringify(previousTiming)
    ? timing
    : readTiming(page, timing);
}

/** Not `Locator.click`, whose checks run in the page during the press. */
async function pressControl(page: Page, control: Locator): Promise<void> {
  await control.hover();
  await waitUntilSettled(page);
  await page.mouse.down();
  await page.waitForTimeout(PRESS_DURATION_MS);
  await page.mouse.up();
}

async function measureInteraction(
  page: Page,
  { locateControl, text }: Interaction,
): Promise<Timing> {
  const control = locateControl(page)
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true })
    .first();
  await pressControl(page, control);
  if (text !== undefined) {
    await waitUntilSettled(page);
    await page.keyboard.insertText(text);
  }
  return readTiming(page);
}

async function measureSession(browser: Browser, url: string, eventCount: number): Promise<Timings> {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: Number(options.throttling) });
  await page.addInitScript(TIMER_SCRIPT);
  await page.goto(`${url}/?scenario=home-dhuhr&eventCount=${eventCount}`);
  await page.waitForFunction(() => 'timing' in window, null, { polling: 1000 });
  const timings: Timings = new Map([['Launch to Home', await readTiming(page)]]);
  for (const interaction of INTERACTIONS.filter((step) => eventCount > 0 || !step.needsEvents)) {
    const timing = await measureInteraction(page, interaction);
    if (interaction.name !== undefined) {
      timings.set(interaction.name, timing);
    }
  }
  await page.close();
  return timings;
}

function getMedianMs(sessions: Timings[], name: string, key: keyof Timing): number {
  const durations = sessions.flatMap((timings) => timings.get(name)?.[key] ?? []);
  return getElement(
    durations.sort((first, second) => first - second),
    Math.floor(durations.length / 2),
  );
}

function printReport(sessionsByEventCount: Map<number, Timings[]>): void {
  const report: Record<string, Record<string, string>> = {};
  for (const [eventCount, sessions] of sessionsByEventCount) {
    for (const name of getElement(sessions, 0).keys()) {
      const medians = (['responseMs', 'contentMs', 'longestTaskMs'] as const).map((key) =>
        getMedianMs(sessions, name, key).toFixed(0),
      );
      report[name] = { ...report[name], [`${eventCount} events`]: medians.join(' / ') };
    }
  }
  console.log('Milliseconds to the next frame / to the complete content / of the longest task');
  console.table(report);
}

async function measureInteractions(): Promise<void> {
  const server = await startPreviewServer(options.url);
  const browser = await chromium.launch(getLaunchOptions());
  const sessionsByEventCount = new Map<number, Timings[]>(
    options.events.split(',').map((eventCount) => [Number(eventCount), []]),
  );
  try {
    // The event counts alternate, so that a change in the machine's speed affects them alike.
    for (const runIndex of createRange(Number(options.runs))) {
      for (const [eventCount, sessions] of sessionsByEventCount) {
        sessions[runIndex] = await measureSession(browser, server.url, eventCount);
      }
    }
  } finally {
    await browser.close();
    await server.close();
  }
  printReport(sessionsByEventCount);
}

void measureInteractions();
