import { act, fireEvent, screen } from '@testing-library/react-native';

import { seedQuranReading } from '../../../../dev/scenarios/quran';
import { pressButton, pressControl, renderApp } from '../../../../test/support/render-app';
import { COLOR_SCHEMES } from '../../../ui';

function openContents() {
  return renderApp({ path: '/quran', seedStores: seedQuranReading });
}

async function typeText(label, text) {
  const input = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

it('opens a surah at its first page', async () => {
  await openContents();

  await pressButton(/Aal-i-Imran/);

  expect(screen.getByTestId('page-50')).toBeOnTheScreen();
});

it('opens a juz at its first page', async () => {
  await openContents();

  await pressControl('radio', 'Juz');
  await pressButton(/Al-Baqara · Ayah 142/);

  expect(screen.getByTestId('page-22')).toBeOnTheScreen();
});

describe('bookmarks', () => {
  it('are listed in Quran order', async () => {
    await openContents();

    await pressControl('radio', 'Bookmarks');

    expect(screen.getAllByText(/^Page \d+ · Juz/).map((text) => text.props.children)).toEqual([
      'Page 42 · Juz 3',
      'Page 297 · Juz 15',
      'Page 440 · Juz 22',
    ]);
  });

  it('return after a removal is undone', async () => {
    await openContents();
    await pressControl('radio', 'Bookmarks');
    await pressButton('Remove the bookmark at Al-Baqara · Ayah 255');

    await pressButton('Undo');

    expect(screen.getByText('Al-Baqara · Ayah 255')).toBeOnTheScreen();
  });
});

describe('go to a page', () => {
  it('accepts Arabic-Indic digits', async () => {
    await openContents();
    await pressButton('Go to a page');

    await typeText('Page number', '١٨٧');
    await pressButton('Open the page');

    expect(screen.getByTestId('page-187')).toBeOnTheScreen();
  });

  it('gives the valid range for page 605', async () => {
    await openContents();
    await pressButton('Go to a page');

    await typeText('Page number', '605');
    await pressButton('Open the page');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a page from 1 to 604.');
  });
});

describe('search', () => {
  it.each(['2:255', 'لا تأخذه سنة ولا نوم'])(
    'opens the ayah found by "%s", highlighted',
    async (query) => {
      await renderApp({ path: '/quran' });

      await typeText('Search surahs and ayat', query);
      await pressButton(/^Al-Baqara · Ayah 255/);

      expect(screen.getByTestId('ayah-2-255')).toHaveStyle({
        backgroundColor: COLOR_SCHEMES.light.primaryContainer,
      });
    },
  );

  it('says so when nothing matches', async () => {
    await openContents();

    await typeText('Search surahs and ayat', 'zzz');

    expect(screen.getByText('No surah or ayah found')).toBeOnTheScreen();
  });
});
