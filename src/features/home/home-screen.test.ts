import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { HOME_SCENARIOS } from '../../../dev/scenarios/home';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/render-app';
import { returnToForeground, setAppState } from '../../../test/support/runtime';
import * as bundledData from '../../storage/bundled-data';
import * as prayerRowModule from './prayer-row';

const HOUR_MS = 3_600_000;

describe('countdown', () => {
  it('counts down to the next prayer', async () => {
    await renderApp();

    expect(screen.getByRole('timer', { name: 'Asr in 1 hour 26 minutes' })).toHaveTextContent(
      'Asr in1:25:36',
    );
  });

  it('omits a zero hour', async () => {
    await renderApp(HOME_SCENARIOS['home-maghrib']);

    expect(screen.getByRole('timer')).toHaveTextContent('Isha in43:36');
  });

  it('ticks each second', async () => {
    const runtime = await renderApp();

    await advanceTime(runtime, 1000);

    expect(screen.getByRole('timer')).toHaveTextContent('Asr in1:25:35');
  });

  it('renders no prayer row on a tick', async () => {
    const renderRow = jest.spyOn(prayerRowModule, 'PrayerRow');
    const runtime = await renderApp();
    const renderCount = renderRow.mock.calls.length;

    await advanceTime(runtime, 1000);

    expect(renderCount).toBeGreaterThan(0);
    expect(renderRow).toHaveBeenCalledTimes(renderCount);
  });

  it('stops reading the clock while another tab is shown', async () => {
    const { services } = await renderApp();
    await pressControl('tab', 'Settings');
    await act(() => jest.advanceTimersByTimeAsync(2000));
    const getNow = jest.spyOn(services.clock, 'getNow');

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(getNow).not.toHaveBeenCalled();
  });
});

describe('prayer list', () => {
  it('marks the next prayer', async () => {
    await renderApp();

    expect(screen.getByLabelText(/, next$/)).toHaveAccessibleName('Asr, 3:08 PM, next');
  });

  it('moves the mark when a prayer begins', async () => {
    const runtime = await renderApp({ now: '2027-01-18T15:07:59+03:00' });

    await advanceTime(runtime, 1000);

    expect(screen.getByLabelText(/, next$/)).toHaveAccessibleName(/^Maghrib/);
  });

  it('names Friday’s Dhuhr Jumu’ah', async () => {
    await renderApp(HOME_SCENARIOS['home-sunrise-friday']);

    expect(screen.getByText('Jumu’ah')).toBeVisible();
  });

  it('shows the coming day after Isha', async () => {
    await renderApp(HOME_SCENARIOS['home-isha']);

    expect(screen.getByText('11 Sha’ban · 19 January')).toBeVisible();
  });

  it('steps to the previous day', async () => {
    await renderApp();

    await pressButton('Previous day');

    expect(screen.getByText('9 Sha’ban · 17 January')).toBeVisible();
  });

  it.each([
    ['en', -100, 'Tomorrow'],
    ['ar', 100, 'غدًا'],
  ])(
    'steps forward in %s after a swipe of %i points',
    async (language, translationX, expectedName) => {
      await renderApp({ settings: { language } });

      await act(async () => {
        fireGestureHandler(getByGestureTestId('day-swipe'), [{ state: State.END, translationX }]);
        await jest.advanceTimersByTimeAsync(0);
      });

      expect(screen.getByText(expectedName)).toBeVisible();
    },
  );

  it('returns to today', async () => {
    await renderApp();
    await pressButton('Next day');

    await pressButton('Back to today');

    expect(screen.getByLabelText('Asr, 3:08 PM, next')).toBeVisible();
  });

  it('returns from today to the coming day after Isha', async () => {
    await renderApp(HOME_SCENARIOS['home-isha']);
    await pressButton('Previous day');

    await pressButton('Back to the next prayer');

    expect(screen.getByText('Tomorrow')).toBeVisible();
  });

  it('returns to today after the app was in the background', async () => {
    await renderApp();
    await pressButton('Next day');

    await returnToForeground();

    expect(screen.getByLabelText('Asr, 3:08 PM, next')).toBeVisible();
  });

  it('names the rule of an estimated time', async () => {
    await renderApp(HOME_SCENARIOS['home-high-latitude']);

    expect(screen.getByText(/estimated by the twilight angle rule/)).toBeVisible();
  });

  it('notes a tabular Hijri date', async () => {
    await renderApp(HOME_SCENARIOS['home-tabular-hijri']);

    expect(screen.getByText(/The Hijri date is tabular/)).toBeVisible();
  });
});

describe('clock and zone', () => {
  it('changes the date at midnight', async () => {
    const runtime = await renderApp({ now: '2027-02-07T23:59:59+03:00' });

    await advanceTime(runtime, 1000);

    expect(screen.getByRole('heading', { name: '1 Ramadan 1448' })).toBeVisible();
  });

  it('catches up after the app was in the background', async () => {
    const runtime = await renderApp();
    await setAppState('background');
    await advanceTime(runtime, 4 * HOUR_MS);

    await setAppState('active');

    expect(screen.getByRole('timer')).toHaveAccessibleName(/^Isha in/);
  });

  it('keeps a manual city’s times, with a label, after the phone changes zone', async () => {
    const { services } = await renderApp();
    services.device.timeZone = 'Asia/Dubai';

    await returnToForeground();

    expect(screen.getByLabelText('Fajr, 5:18 AM')).toBeVisible();
    expect(screen.getByText(/^Shown in Riyadh time/)).toBeVisible();
  });

  it('shows a manual city’s date while the phone’s is already the next', async () => {
    await renderApp({ now: '2027-01-19T00:30:00+04:00', phoneTimeZone: 'Asia/Dubai' });

    expect(screen.getByText('Monday, 18 January 2027')).toBeVisible();
  });
});

describe('after a move to a country with another method', () => {
  it('switches the method on request', async () => {
    const { stores } = await renderApp(HOME_SCENARIOS['home-method-suggestion']);

    await pressButton('Switch');

    expect(stores.settings.getState().prayer.methodId).toBe('diyanet');
  });

  it('says that switching also changes the Asr school', async () => {
    await renderApp({
      ...HOME_SCENARIOS['home-method-suggestion'],
      prayerSettings: { methodId: 'karachi', asrFactor: 2 },
    });

    expect(screen.getByText(/, with the standard Asr\.$/)).toBeVisible();
  });

  it('stops offering once the user declines', async () => {
    await renderApp(HOME_SCENARIOS['home-method-suggestion']);

    await pressButton('Keep my method');

    expect(screen.queryByText(/^The suggested method/)).toBeNull();
  });
});

it('starts with a saved manual location without loading the city list', async () => {
  const loadCityTable = jest.spyOn(bundledData, 'loadCityTable');

  await renderApp();

  expect(loadCityTable).not.toHaveBeenCalled();
});

it('gives the middle and the last third of the coming night', async () => {
  await renderApp();

  expect(screen.getByTestId('night-times')).toHaveTextContent(
    'Middle of the night11:23 PMLast third of the night1:22 AM',
  );
});
