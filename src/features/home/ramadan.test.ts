import { screen } from '@testing-library/react-native';

import { HOME_SCENARIOS } from '../../../dev/scenarios/home';
import { renderApp } from '../../../test/support/render-app';

it.each([
  ['2027-02-07T16:00', /^Maghrib in/],
  ['2027-02-07T20:30', /^Suhoor ends in 8 hours/],
  ['2027-02-08T10:00', /^Iftar in 7 hours/],
  ['2027-03-08T22:00', /^Fajr in/],
])('at %s the countdown reads %s', async (localTime, expectedName) => {
  await renderApp({ now: `${localTime}:00+03:00` });

  expect(screen.getByRole('timer')).toHaveAccessibleName(expectedName);
});

it.each([
  ['home-ramadan-first-night', 'Night 1 of Ramadan'],
  ['home-ramadan-day', 'Day 11 of the fast'],
])('in the scenario %s shows "%s"', async (name, expectedText) => {
  await renderApp(HOME_SCENARIOS[name]);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('marks Maghrib as iftar', async () => {
  await renderApp(HOME_SCENARIOS['home-ramadan-day']);

  expect(screen.getByLabelText(/^Maghrib, /)).toHaveAccessibleName(/, Iftar$/);
});

it('gives the interval to the next prayer in its row', async () => {
  await renderApp(HOME_SCENARIOS['home-ramadan-day']);

  expect(screen.getByLabelText(/^Asr, /)).toHaveAccessibleName(/, in 1 hour \d+ minutes, next$/);
});
