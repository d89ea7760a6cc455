import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { HOME_SCENARIOS } from '../../../dev/scenarios/home';
import { pressButton, pressControl, renderApp } from '../../../test/support/render-app';

it('opens from Home with the 30 days of Sha’ban 1448', async () => {
  await renderApp();

  await pressButton('Monthly timetable');

  expect(screen.getAllByRole('listitem')).toHaveLength(30);
});

it('opens from a Tools tile that names the next prayer', async () => {
  await renderApp({ path: '/tools' });

  await pressButton(/Asr at 3:08/);

  expect(screen.getByRole('heading', { name: 'Monthly timetable' })).toBeVisible();
});

it('marks today’s row, with both dates', async () => {
  await renderApp({ path: '/timetable' });

  expect(screen.getByRole('listitem', { name: /^Today/ })).toHaveTextContent(/^Mon 1018 Jan5:18/);
});

it('marks the four Fridays of the month', async () => {
  await renderApp({ path: '/timetable' });

  expect(screen.getAllByRole('listitem', { name: /^Friday.*Jumu’ah/ })).toHaveLength(4);
});

it('switches to the 31 days of January', async () => {
  await renderApp({ path: '/timetable' });

  await pressControl('radio', 'Gregorian');

  expect(screen.getAllByRole('listitem')).toHaveLength(31);
});

it('steps to Ramadan, which begins on 8 February', async () => {
  await renderApp({ path: '/timetable' });

  await pressButton('Next month');

  expect(screen.getAllByRole('listitem')[0]).toHaveAccessibleName(/^Monday, 1 Ramadan, 8 February/);
});

it('opens another month at its first day', async () => {
  await renderApp({ path: '/timetable' });
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await pressButton('Next month');

  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

it('steps back after a swipe', async () => {
  await renderApp({ path: '/timetable' });

  await act(async () => {
    fireGestureHandler(getByGestureTestId('timetable-swipe'), [
      { state: State.END, translationX: 100 },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });

  expect(screen.getByText('Rajab 1448')).toBeVisible();
});

it('jumps to a month from the picker', async () => {
  await renderApp({ path: '/timetable' });

  await pressButton('Sha’ban 1448');
  await pressControl('radio', 'Shawwal');

  expect(screen.getByText('Shawwal 1448')).toBeVisible();
});

it('explains estimated times', async () => {
  await renderApp(HOME_SCENARIOS['timetable-high-latitude']);

  expect(screen.getByText(/^Underlined times are estimated/)).toBeVisible();
});
