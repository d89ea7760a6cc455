import { fireEvent, screen } from '@testing-library/react-native';

import { buildKhatmaScenario } from '../../../../dev/scenarios/quran';
import { pressButton, pressControl, renderApp } from '../../../../test/support/render-app';

async function openPlanSheet() {
  const runtime = await renderApp({ path: '/quran/khatma' });
  await pressButton('Start a khatma');
  return runtime;
}

it.each([
  [/Within 30 days/, '2027-02-16'],
  [/By the end of Ramadan/, '2027-03-08'],
])('starts the preset %s with the finish date %s', async (name, targetDate) => {
  const { stores } = await openPlanSheet();

  await pressControl('radio', name);
  await pressButton('Start the khatma');

  expect(stores.quran.getState().khatma).toMatchObject({ targetDate, readPageCount: 0 });
});

it('divides the pages among the 40 days up to a chosen Hijri date', async () => {
  await openPlanSheet();

  await pressControl('radio', 'On a date I choose');
  await pressControl('radio', /19 Ramadan/);

  expect(screen.getByText('16 pages a day')).toBeOnTheScreen();
});

it('continues at the khatma’s own page', async () => {
  await renderApp(buildKhatmaScenario({ readPageCount: 299 }));

  await pressButton('Continue the khatma');

  expect(screen.getByTestId('page-300')).toBeOnTheScreen();
});

it('moves to the end of a portion that is marked as read', async () => {
  const { stores } = await renderApp(buildKhatmaScenario());

  await pressButton('Mark the portion as read');

  expect(stores.quran.getState().khatma.readPageCount).toBe(290 + 15);
});

// After 19 of 40 days, 286 pages are due.
it('falls behind when the position is corrected backward', async () => {
  await renderApp(buildKhatmaScenario());
  await pressButton(/Next page to read/);

  fireEvent.changeText(screen.getByLabelText('Page number'), '281');
  await pressButton('Save');

  expect(screen.getByText('6 pages behind')).toBeOnTheScreen();
});

it('keeps the position of an overdue khatma that gets a new date', async () => {
  const { stores } = await renderApp(buildKhatmaScenario({ targetDate: '2027-01-15' }));

  await pressButton('Choose a new date');
  await pressButton('Save');

  expect(stores.quran.getState().khatma).toMatchObject({
    targetDate: '2027-02-16',
    readPageCount: 296,
  });
});

it('starts from page 1 after a complete khatma', async () => {
  await renderApp(buildKhatmaScenario({ readPageCount: 604 }));

  await pressButton('Start a new khatma');
  await pressButton('Start the khatma');

  expect(screen.getByText('Al-Fatiha · Ayah 1')).toBeOnTheScreen();
});

it('restores a deleted khatma on undo', async () => {
  await renderApp(buildKhatmaScenario());
  await pressButton('Delete the khatma');

  await pressButton('Undo');

  expect(screen.getByText('6 of 15 pages today')).toBeOnTheScreen();
});
