import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  getAyahId,
  getPagePath,
  QURAN_SCENARIOS,
  seedKhatma,
} from '../../../../dev/scenarios/quran';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../../test/support/render-app';
import { setAppState } from '../../../../test/support/runtime';
import { loadQuranText } from '../../../storage';
import { COLOR_SCHEMES } from '../../../ui';

const AL_IKHLAS_FIRST_AYAH = loadQuranText().ayat[6221];

function openPage(pageNumber, seedStores) {
  return renderApp({ path: getPagePath(pageNumber), seedStores });
}

function openPageWithKhatma(pageNumber, readPageCount) {
  const dayStart = { date: '2027-01-18', readPageCount };
  return openPage(pageNumber, (stores) => seedKhatma(stores, { readPageCount, dayStart }));
}

async function fireGesture(testId, event = {}) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...event }));
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    await jest.advanceTimersByTimeAsync(0);
  });
}

function swipePage(translationX) {
  return fireGesture('page-pan', { translationX, velocityX: 0 });
}

async function longPressAyah(surahNumber, ayahNumber) {
  const ayah = screen.getByTestId(`ayah-${surahNumber}-${ayahNumber}`);
  await act(async () => fireEvent(ayah, 'longPress'));
}

describe('page view', () => {
  it('mounts only the current page and its neighbors', async () => {
    await openPage(293);

    const pages = screen.getAllByTestId(/^page-\d+$/, { includeHiddenElements: true });

    expect(pages.map((page) => page.props.testID)).toEqual(['page-292', 'page-293', 'page-294']);
  });

  it('gives screen readers each ayah once, with its number', async () => {
    await openPage(604);

    expect(screen.getAllByLabelText(`${AL_IKHLAS_FIRST_AYAH} (١)`)).toHaveLength(1);
  });

  it.each(['ar', 'en'])(
    'turns to the next page on a swipe to the right in "%s"',
    async (language) => {
      await renderApp({ path: getPagePath(293), settings: { language } });

      await swipePage(300);

      expect(screen.getByTestId('page-294')).toBeOnTheScreen();
    },
  );

  it('stays on the page after a short drag', async () => {
    await openPage(293);

    await swipePage(20);

    expect(screen.getByTestId('page-293')).toBeOnTheScreen();
  });

  it('stays on page 1 after a swipe backward', async () => {
    await openPage(1);

    await swipePage(-300);

    expect(screen.getByTestId('page-1')).toBeOnTheScreen();
  });

  it('hides the controls on a tap', async () => {
    await openPage(293);

    await fireGesture('page-tap');

    expect(screen.queryByRole('button', { name: 'Reading options' })).toBeNull();
  });

  it('shows a dark page in the light app', async () => {
    await openPage(293);

    await pressButton('Reading options');
    await pressControl('radio', 'Dark');

    expect(screen.getByText('Juz 15')).toHaveStyle({ color: COLOR_SCHEMES.dark.accent });
  });
});

describe('position', () => {
  it('reopens at the last page read after a restart', async () => {
    const runtime = await openPage(293);
    await pressButton('Next page');

    await restartApp(runtime, '/quran/read');

    expect(screen.getByTestId('page-294')).toBeOnTheScreen();
  });

  it.each(['0', '6237', 'abc'])('opens the last page read for the ayahId "%s"', async (ayahId) => {
    await renderApp({
      ...QURAN_SCENARIOS['quran-reader-controls'],
      path: `/quran/read?ayahId=${ayahId}`,
    });

    expect(screen.getByTestId('page-297')).toBeOnTheScreen();
  });

  it('is kept when the view changes', async () => {
    const runtime = await openPage(293);

    await pressButton('Reading options');
    await pressControl('radio', 'List of ayat');
    await advanceTime(runtime, 1000);

    expect(screen.getByText('Ayah 105 · Page 293')).toBeOnTheScreen();
  });

  it('follows the first ayah of the scrolled text view', async () => {
    const runtime = await openPage(1, ({ quran }) => quran.updatePreferences({ view: 'text' }));
    await advanceTime(runtime, 1000);

    // Jest's setup makes each row 60 points high.
    fireEvent.scroll(screen.getByTestId('ayah-list'), {
      nativeEvent: { contentOffset: { x: 0, y: 600 } },
    });
    await advanceTime(runtime, 1000);

    expect(runtime.stores.quran.getState().lastRead.ayahId).toBe(11);
  });
});

describe('long press', () => {
  it('highlights the ayah', async () => {
    await openPage(293);

    await longPressAyah(18, 2);

    expect(screen.getByTestId('ayah-18-2')).toHaveStyle({
      backgroundColor: COLOR_SCHEMES.light.primaryContainer,
    });
  });

  it('bookmarks the ayah', async () => {
    const { stores } = await openPage(293);

    await longPressAyah(18, 2);
    await pressButton('Add bookmark');

    expect(stores.quran.getState().bookmarks).toMatchObject([{ ayahId: getAyahId(18, 2) }]);
  });

  it('marks the ayah as last read', async () => {
    const { stores } = await openPage(293);

    await longPressAyah(18, 2);
    await pressButton('Mark as last read');

    expect(stores.quran.getState().lastRead.ayahId).toBe(getAyahId(18, 2));
  });

  it('shares the verbatim ayah and its reference', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openPage(604);

    await longPressAyah(112, 1);
    await pressButton('Share the ayah');

    expect(share).toHaveBeenCalledWith({
      message: `${AL_IKHLAS_FIRST_AYAH}\n\nAl-Ikhlas · Ayah 1`,
    });
  });

  it('reports a failure to share', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
    await openPage(604);

    await longPressAyah(112, 1);
    await pressButton('Share the ayah');

    expect(screen.getByText('The ayah couldn’t be shared.')).toBeOnTheScreen();
  });
});

describe('khatma', () => {
  it('counts its next page when the reader turns it', async () => {
    const { stores } = await openPageWithKhatma(120, 119);

    await swipePage(300);

    expect(stores.quran.getState().khatma.readPageCount).toBe(120);
  });

  it('stays at page 120 while Al-Kahf is read', async () => {
    const { stores } = await openPageWithKhatma(293, 119);

    await swipePage(300);

    expect(stores.quran.getState()).toMatchObject({
      khatma: { readPageCount: 119 },
      lastRead: { ayahId: getAyahId(18, 5) },
    });
  });

  it('does not count a page that is turned backward', async () => {
    const { stores } = await openPageWithKhatma(120, 119);

    await pressButton('Previous page');

    expect(stores.quran.getState().khatma.readPageCount).toBe(119);
  });

  it('announces the end of today’s portion', async () => {
    await openPageWithKhatma(600, 599);

    await pressButton('Next page');

    expect(screen.getByText('Today’s portion is done')).toBeOnTheScreen();
  });

  it('is completed by a button on the last page', async () => {
    await openPageWithKhatma(604, 603);

    await pressButton('Complete the khatma');

    expect(screen.getByRole('heading', { name: 'Khatma complete' })).toBeOnTheScreen();
  });
});

describe('wake lock', () => {
  it('is held while the reader is visible', async () => {
    const { services } = await openPage(1);

    expect(services.screenWake.activeLockCount).toBe(1);
  });

  it.each([
    ['the reader closes', () => pressButton('Back')],
    ['the app enters the background', () => setAppState('background')],
  ])('is released when %s', async (_title, hideReader) => {
    const { services } = await openPage(1);

    await hideReader();

    expect(services.screenWake.activeLockCount).toBe(0);
  });
});

it('shows the page when a failed font loads on retry', async () => {
  const { services } = await renderApp(QURAN_SCENARIOS['quran-reader-font-failure']);
  services.fontFiles.isReadable = true;

  await pressButton('Try again');

  expect(screen.getByTestId('page-1')).toBeOnTheScreen();
});
