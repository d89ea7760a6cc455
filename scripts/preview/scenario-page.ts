import type { Page } from '@playwright/test';

import type { ScenarioAction } from '../../dev/scenarios/scenario';

const LONG_PRESS_MS = 700;
// Longer than any transition.
const SETTLE_MS = 400;

async function performAction(page: Page, action: ScenarioAction): Promise<void> {
  const element = page.getByTestId(action.testId).filter({ visible: true }).last();
  switch (action.kind) {
    case 'press':
      return element.click();
    case 'longPress':
      return element.click({ delay: LONG_PRESS_MS });
    case 'scrollTo':
      return element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
    case 'waitFor':
      return element.waitFor();
    case 'type':
      return element.fill(action.text);
  }
}

export async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
  );
}

export async function listScenarioNames(page: Page): Promise<string[]> {
  await page.goto('/');
  await page.waitForFunction(() => window.previewScenarios !== undefined);
  return page.evaluate(() => Object.keys(window.previewScenarios ?? {}));
}

/** Loads a scenario with the given URL parameters and performs its actions. */
export async function openScenario(
  page: Page,
  scenario: string,
  parameters: Record<string, string>,
): Promise<void> {
  await page.goto(`/?${new URLSearchParams({ scenario, ...parameters }).toString()}`);
  await page.locator('#root [dir=auto]').filter({ visible: true }).first().waitFor();
  await page.waitForLoadState('networkidle');
  const actions = await page.evaluate(
    (name) => window.previewScenarios?.[name]?.actions ?? [],
    scenario,
  );
  for (const action of actions) {
    await performAction(page, action);
  }
  await waitUntilSettled(page);
}
