import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CALENDAR_SCENARIOS } from '../../../dev/scenarios/calendar';
import { OSLO } from '../../../dev/scenarios/locations';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/render-app';

const CALENDAR = CALENDAR_SCENARIOS['calendar-hijri'];

function getSelectedDay() {
  return screen.getByRole('radio', { name: /day, /, checked: true });
}

describe('month grid', () => {
  it('keeps the selected day when the calendars switch', async () => {
    await renderApp(CALENDAR);
    await pressControl('radio', /^Wednesday, 26 Sha’ban/);

    await pressButton('Show the Gregorian calendar');

    expect(getSelectedDay()).toHaveAccessibleName('Wednesday, 3 February, 26 Sha’ban');
  });

  it('shows the next month after a swipe', async () => {
    await renderApp(CALENDAR);

    await act(async () => {
      fireGestureHandler(getByGestureTestId('month-swipe'), [
        { state: State.END, translationX: -100 },
      ]);
      await jest.advanceTimersByTimeAsync(0);
    });

    expect(screen.getByRole('heading', { name: 'Ramadan 1448' })).toBeVisible();
  });

  it('goes to a picked month and year', async () => {
    await renderApp(CALENDAR);

    await pressButton('Sha’ban 1448');
    await pressButton('Next year');
    await pressControl('radio', 'Safar');

    expect(screen.getByRole('heading', { name: 'Safar 1449' })).toBeVisible();
  });

  it('returns to today from a linked date', async () => {
    await renderApp(CALENDAR_SCENARIOS['calendar-ramadan']);

    await pressButton('Today');

    expect(getSelectedDay()).toHaveAccessibleName(/^Monday, 10 Sha’ban/);
  });

  it('follows today across midnight', async () => {
    const runtime = await renderApp({ ...CALENDAR, now: '2027-01-18T23:59:59+03:00' });

    await advanceTime(runtime, 1000);

    expect(getSelectedDay()).toHaveAccessibleName(/^Tuesday, 11 Sha’ban/);
  });

  it('ignores an invalid date in a link', async () => {
    await renderApp({ path: '/calendar?date=0001-01-01' });

    expect(getSelectedDay()).toHaveAccessibleName(/^Monday, 10 Sha’ban/);
  });

  it.each([
    'Thursday, 13 Sha’ban, 21 January, has an occasion',
    'Friday, 21 Sha’ban, 29 January, has events or tasks',
    'Sunday, 30 Sha’ban, 7 February, has events or tasks',
  ])('marks %s', async (name) => {
    await renderApp(CALENDAR);

    expect(screen.getByRole('radio', { name })).toBeVisible();
  });

  it.each([
    [{}, 'Sun'],
    [{ location: OSLO }, 'Mon'],
    [{ firstWeekday: 6 }, 'Sat'],
  ])('starts the week by the country or the setting (%#)', async (settings, expectedName) => {
    await renderApp({ ...CALENDAR, settings });

    const weekdayNames = screen.getAllByText(/^(Sat|Sun|Mon)$/, { includeHiddenElements: true });

    expect(weekdayNames[0]).toHaveTextContent(expectedName);
  });
});

describe('day list', () => {
  it('shows the day’s occasion', async () => {
    await renderApp(CALENDAR_SCENARIOS['calendar-gregorian']);

    expect(screen.getByText('Day of Arafah')).toBeVisible();
  });

  it('says that nothing is planned on a day with only an occasion', async () => {
    await renderApp({ path: '/calendar?date=2027-02-10' });
    expect(screen.getByText('Nothing planned for this day')).toBeVisible();
  });

  it('adds a task to a day that has an event', async () => {
    await renderApp({ ...CALENDAR, path: '/calendar?date=2027-01-25' });
    await pressButton('Add a task');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Buy dates');
    await pressButton('Save');
    expect(screen.getByRole('checkbox', { name: 'Buy dates' })).toBeVisible();
  });

  it('shows an overdue task today', async () => {
    await renderApp(CALENDAR);

    expect(screen.getByText('Overdue · 6 Sha’ban · 14 January')).toBeVisible();
  });

  it('recovers on Retry once the database opens', async () => {
    const { services } = await renderApp({
      ...CALENDAR,
      ...CALENDAR_SCENARIOS['calendar-database-error'],
    });
    services.database.canOpen = true;

    await pressButton('Retry');

    expect(screen.getByText('Family visit')).toBeVisible();
  });
});

it('finds an event by its notes', async () => {
  await renderApp(CALENDAR);
  await pressButton('Search events');

  fireEvent.changeText(screen.getByLabelText('Title or notes'), 'COFFEE');

  expect(await screen.findByText('Family visit')).toBeVisible();
});
