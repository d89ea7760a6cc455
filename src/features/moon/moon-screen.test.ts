import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/render-app';

const TODAY_TEXT = '10 Sha’ban 1448 · 18 January 2027';

describe('the screen', () => {
  it('names the phase', async () => {
    await renderApp({ path: '/moon' });

    expect(screen.getByRole('heading', { name: 'Waxing gibbous' })).toBeVisible();
  });

  it('gives the age since the new moon of 2027-01-07T20:24Z', async () => {
    await renderApp({ path: '/moon' });

    expect(screen.getByLabelText('Age: 10.6 days')).toBeVisible();
  });

  it.each([
    ['full', /14 Sha’ban22 January · 3:17\sPM/],
    ['new', /29 Sha’ban6 February · 6:56\sPM/],
  ])('gives the next %s moon in both calendars and local time', async (phase, expectedText) => {
    await renderApp({ path: '/moon' });

    expect(screen.getByTestId(`next-${phase}-moon`)).toHaveTextContent(expectedText);
  });

  it('shows the day that is pressed in the strip', async () => {
    await renderApp({ path: '/moon' });

    await pressControl('radio', 'Wednesday, 12 Sha’ban');
    await pressControl('radio', 'Friday, 14 Sha’ban');

    expect(screen.getByRole('heading', { name: 'Full moon' })).toBeVisible();
  });

  it('moves to the next day when the moon is swiped', async () => {
    await renderApp({ path: '/moon' });
    const swipe = { state: State.END, translationX: -100 };

    fireGestureHandler(getByGestureTestId('moon-swipe'), [swipe]);
    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(screen.getByRole('radio', { name: 'Tuesday, 11 Sha’ban' })).toBeChecked();
  });

  it('returns to today', async () => {
    await renderApp({ path: '/moon' });
    await pressControl('radio', 'Sunday, 9 Sha’ban');

    await pressButton('Back to today');

    expect(screen.getByText(TODAY_TEXT)).toBeVisible();
  });

  it('follows the date at midnight', async () => {
    const runtime = await renderApp({ path: '/moon', now: '2027-01-17T23:59:30+03:00' });

    await advanceTime(runtime, 30_000);

    expect(screen.getByText(TODAY_TEXT)).toBeVisible();
  });
});

it('opens from the card on Home', async () => {
  await renderApp();

  await pressButton(/^Waxing gibbous/);

  expect(screen.getByRole('heading', { name: 'Moon' })).toBeVisible();
});

it.each([
  ['2027-01-18', 'Full in 4 days'],
  ['2027-01-21', 'Full tomorrow'],
  ['2027-01-22', 'Full today'],
  ['2027-01-23', 'New in 14 days'],
  ['2027-02-06', 'New today'],
])('on %s the tile says "%s"', async (date, expectedText) => {
  await renderApp({ path: '/tools', now: `${date}T20:00:00+03:00` });

  expect(screen.getByText(expectedText)).toBeVisible();
});
