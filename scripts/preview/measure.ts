import { parseArgs } from 'node:util';

import { type Browser, chromium, type Page } from '@playwright/test';

import { createRange, getElement } from '../../src/domain/math';
import { getLaunchOptions } from '../chromium';
import { startPreviewServer } from './export-server';
import { type Interaction, INTERACTIONS } from './interactions';
import { waitUntilSettled } from './scenario-page';

declare global {
  interface Window {
    /** From the last input to the end of the main thread's work on the next frame. */
    responseMs: Promise<number>;
    /** Since the last input. The browser reports only tasks of 50 ms or more. */
    longestTaskMs: number;
  }
}

type Timing = Record<'responseMs' | 'longestTaskMs', number>;

/** By interaction name. */
type Timings = Map<string, Timing>;

const { values: options } = parseArgs({
  options: {
    events: { type: 'string', default: '0,1000,10000' },
    runs: { type: 'string', default: '3' },
    throttling: { type: 'string', default: '4' },
  },
});

// Runs in the page. A task posted from an animation frame runs once that frame is painted.
const TIMER_SCRIPT = `
  const measureUntilFrame = (startMs) => new Promise((resolve) => requestAnimationFrame(() => {
    scheduler.postTask(() => resolve(performance.now() - startMs), { priority: 'user-blocking' });
  }));
  for (const type of ['click', 'input']) {
    addEventListener(type, () => {
      window.longestTaskMs = 0;
      window.responseMs = measureUntilFrame(performance.now());
    }, true);
  }
  window.longestTaskMs = 0;
  new PerformanceObserver((list) => {
    const launchMs = performance.getEntriesByName('launch')[0]?.startTime ?? Infinity;
    for (const { startTime, duration } of list.getEntries()) {
      window.longestTaskMs = Math.max(window.longestTaskMs, startTime + duration - Math.max(startTime, launchMs));
    }
  }).observe({ type: 'longtask' });
  window.responseMs = new Promise((resolve) => {
    new MutationObserver((_, observer) => {
      if (document.querySelector('[role=timer]')) {
        observer.disconnect();
        resolve(measureUntilFrame(performance.getEntriesByName('launch')[0].startTime));
      }
    }).observe(document, { childList: true, subtree: true });
  });`;

async function readTiming(page: Page): Promise<Timing> {
  const responseMs = await page.evaluate(() => window.responseMs);
  await waitUntilSettled(page);
  return { responseMs, longestTaskMs: await page.evaluate(() => window.longestTaskMs) };
}

async function measureInteraction(
  page: Page,
  { locateControl, text }: Interaction,
): Promise<Timing> {
  const control = locateControl(page)
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true })
    .first();
  await control.scrollIntoViewIfNeeded();
  await (text === undefined ? control.click() : control.fill(text));
  return readTiming(page);
}

async function measureSession(browser: Browser, url: string, eventCount: number): Promise<Timings> {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: Number(options.throttling) });
  await page.addInitScript(TIMER_SCRIPT);
  await page.goto(`${url}/?scenario=home-dhuhr&eventCount=${eventCount}`);
  const timings: Timings = new Map([['Launch to Home', await readTiming(page)]]);
  for (const interaction of INTERACTIONS.filter((step) => eventCount > 0 || !step.needsEvents)) {
    const durationMs = await measureInteraction(page, interaction);
    if (interaction.name !== undefined) {
      timings.set(interaction.name, durationMs);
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

async function printReport(): Promise<void> {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  const report: Record<string, Record<string, string>> = {};
  try {
    for (const eventCount of options.events.split(',')) {
      const sessions: Timings[] = [];
      for (const runIndex of createRange(Number(options.runs))) {
        sessions[runIndex] = await measureSession(browser, server.url, Number(eventCount));
      }
      for (const name of getElement(sessions, 0).keys()) {
        const medians = (['responseMs', 'longestTaskMs'] as const).map((key) =>
          getMedianMs(sessions, name, key).toFixed(0),
        );
        report[name] = { ...report[name], [`${eventCount} events`]: medians.join(' / ') };
      }
    }
  } finally {
    console.log('Milliseconds to the next frame / longest task until idle');
    console.table(report);
    await browser.close();
    await server.close();
  }
}

void printReport();
