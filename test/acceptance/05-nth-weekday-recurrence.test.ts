import { screen } from '@testing-library/react-native';

import { enterTitle, listMarkedDates, selectOptions } from '../support/event-editor';
import { pressButton, pressControl, renderApp, restartApp } from '../support/render-app';

// Umm al-Qura: Ramadan, Shawwal and Dhul-Qi’dah 1448 end on 2027-03-08, 04-07 and 05-06.
const NEXT_LAST_MONDAYS = ['2027-03-08', '2027-04-05', '2027-05-03'];

async function enterLastMondaySeries() {
  const runtime = await renderApp({ path: '/events/new' });
  enterTitle('Family visit');
  await selectOptions('Repeat', ['Monthly by weekday', 'Last', 'Monday']);
  await pressControl('radio', 'Hijri');
  return runtime;
}

it('previews the last Mondays of the next three Hijri months', async () => {
  await enterLastMondaySeries();

  const [first, second, third] = screen.getAllByTestId('next-date');

  expect(first).toHaveTextContent('29 Ramadan8 March');
  expect(second).toHaveTextContent('28 Shawwal5 April');
  expect(third).toHaveTextContent('26 Dhul-Qi’dah3 May');
});

it.each(NEXT_LAST_MONDAYS)('marks only %s in its Hijri month', async (date) => {
  const runtime = await enterLastMondaySeries();
  await pressButton('Save');

  await restartApp(runtime, `/calendar?date=${date}`);

  expect(listMarkedDates()).toEqual([date]);
});
