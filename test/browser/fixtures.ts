import { expect, test as baseTest } from '@playwright/test';

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1', ''];

/** Fails a test that logs an error or sends a request to another host. */
export const test = baseTest.extend({
  /** Matches the console errors that a test causes on purpose. */
  expectedErrorPattern: [null, { option: true }],

  page: async ({ page, expectedErrorPattern }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !expectedErrorPattern?.test(message.text())) {
        problems.push(message.text());
      }
    });
    page.on('request', (request) => {
      if (!LOCAL_HOSTNAMES.includes(new URL(request.url()).hostname)) {
        problems.push(`Request to ${request.url()}`);
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Completes onboarding with Riyadh as a manual city, on a phone that keeps its data. */
export async function completeOnboarding(page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Choose a city' }).click();
  await page.getByRole('searchbox').fill('رياض');
  await page.getByRole('button', { name: 'Riyadh Saudi Arabia' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Allow alerts' }).click();
  await page.getByRole('timer').waitFor();
}
