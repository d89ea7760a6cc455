import { QURAN_CIRCLE } from '../../dev/scenarios/sample-events';
import { listMarkedDates, renderWithEvents } from '../support/event-editor';
import { pressButton, restartApp } from '../support/render-app';

async function deleteFromWeeklySeries(scopeName) {
  const runtime = await renderWithEvents('/calendar', [QURAN_CIRCLE]);
  await pressButton(/^Quran circle/);
  await pressButton('Delete');
  await pressButton(scopeName);
  return runtime;
}

it('removes only the date of a deleted occurrence', async () => {
  await deleteFromWeeklySeries('This occurrence');

  expect(listMarkedDates()).toEqual(['2027-01-11', '2027-01-25', '2027-02-01']);
});

it('keeps the occurrence deleted after a restart', async () => {
  const runtime = await deleteFromWeeklySeries('This occurrence');

  await restartApp(runtime, '/calendar');

  expect(listMarkedDates()).toEqual(['2027-01-11', '2027-01-25', '2027-02-01']);
});

it('removes every date of a deleted series', async () => {
  await deleteFromWeeklySeries('The whole series');

  expect(listMarkedDates()).toEqual([]);
});

it.each(['This occurrence', 'The whole series'])('restores "%s" with Undo', async (scopeName) => {
  await deleteFromWeeklySeries(scopeName);

  await pressButton('Undo');

  expect(listMarkedDates()).toEqual(['2027-01-11', '2027-01-18', '2027-01-25', '2027-02-01']);
});
