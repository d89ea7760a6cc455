import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildStudioScenario, WALLPAPER_SCENARIOS } from '../../../dev/scenarios/wallpaper';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/support/render-app';
import { decodePng, TINY_PIXEL_SIZE } from '../../../test/support/wallpaper';

const EXPORT_DELAY_MS = 200;
const REFRESH_DURATION_MS = 70_000;

function renderStudio(scenario = buildStudioScenario()) {
  return renderApp({
    ...scenario,
    configureServices: (services) => {
      services.lockScreen.pixelSize = TINY_PIXEL_SIZE;
      scenario.configureServices?.(services);
    },
  });
}

function getPreview() {
  return screen.getByRole('img', { name: /^Wallpaper preview/ });
}

async function exportWith(runtime, buttonName) {
  await pressButton(buttonName);
  await advanceTime(runtime, EXPORT_DELAY_MS);
}

it('opens from Tools', async () => {
  await renderStudio({ path: '/tools' });

  await pressButton(/^Lock screen studio/);

  expect(screen).toHavePathname('/studio');
});

describe('choices', () => {
  it('describes the preview for screen readers', async () => {
    await renderStudio();

    expect(getPreview()).toHaveAccessibleName(
      /Emerald · 10 Sha’ban 1448 .* Fajr 5:18 .* Family visit/,
    );
  });

  it('changes the dominant calendar', async () => {
    await renderStudio();

    await pressControl('radio', 'Gregorian');

    expect(getPreview()).toHaveAccessibleName(/18 January 2027 · Monday, 10 Sha’ban 1448/);
  });

  it('removes an element', async () => {
    await renderStudio();

    await pressControl('checkbox', 'Tasks');

    expect(getPreview()).not.toHaveAccessibleName(/Renew passport/);
  });

  it('adds an element', async () => {
    await renderStudio(buildStudioScenario({ elements: [] }));

    await pressControl('checkbox', 'Tasks');

    expect(getPreview()).toHaveAccessibleName(/Renew passport/);
  });

  it('selects the next background on a swipe', async () => {
    await renderStudio();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('preview-swipe'), [
        { state: State.ACTIVE, translationX: -100 },
        { state: State.END, translationX: -100 },
      ]),
    );
    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(screen.getByRole('radio', { name: 'Minarets' })).toBeChecked();
  });

  it('keeps the background after a restart', async () => {
    const runtime = await renderStudio();

    await pressControl('radio', 'First light');
    await restartApp(runtime, '/studio');

    expect(screen.getByRole('radio', { name: 'First light' })).toBeChecked();
  });
});

describe('premium backgrounds', () => {
  const LANTERNS = buildStudioScenario({ backgroundId: 'lanterns' });

  it('marks five for a free user', async () => {
    await renderStudio();

    expect(screen.getAllByRole('radio', { name: /Premium$/ })).toHaveLength(5);
  });

  it('previews one for a free user', async () => {
    await renderStudio();

    await pressControl('radio', /^Lanterns/);

    expect(getPreview()).toHaveAccessibleName(/Lanterns/);
  });

  it('opens the Paywall in place of saving', async () => {
    const runtime = await renderStudio(LANTERNS);

    await exportWith(runtime, 'Save to photos');

    expect(screen).toHavePathname('/paywall');
    expect(runtime.services.photoLibrary.images).toEqual([]);
  });

  it('saves one for a premium user', async () => {
    const runtime = await renderStudio(WALLPAPER_SCENARIOS['studio-premium']);

    await exportWith(runtime, 'Save to photos');

    expect(runtime.services.photoLibrary.images).toHaveLength(1);
  });
});

describe('saving', () => {
  it('adds an image of the screen’s pixel size', async () => {
    const runtime = await renderStudio();

    await exportWith(runtime, 'Save to photos');

    expect(decodePng(runtime.services.photoLibrary.images[0]).size).toEqual(TINY_PIXEL_SIZE);
  });

  it('shows the busy state before it renders', async () => {
    await renderStudio();

    await pressButton('Save to photos');

    expect(screen.getByRole('button', { name: 'Saving…' })).toBeBusy();
  });

  it.each([
    ['studio-saved', /^Saved to your photos/],
    ['studio-denied', /isn’t allowed to add to your photos/],
    ['studio-save-failed', /couldn’t be saved/],
  ])('reports the result of %s', async (scenarioName, expectedMessage) => {
    const runtime = await renderStudio(WALLPAPER_SCENARIOS[scenarioName]);

    await exportWith(runtime, 'Save to photos');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('offers the phone’s settings after a denial', async () => {
    const runtime = await renderStudio(WALLPAPER_SCENARIOS['studio-denied']);

    await exportWith(runtime, 'Save to photos');
    await pressButton('Open phone settings');

    expect(runtime.services.device.settingsOpenCount).toBe(1);
  });
});

describe('applying', () => {
  it('is not offered on iOS', async () => {
    await renderStudio();

    expect(screen.queryByRole('button', { name: 'Apply now' })).toBeNull();
  });

  it('sets Android’s lock screen', async () => {
    const runtime = await renderStudio(WALLPAPER_SCENARIOS['studio-android']);

    await exportWith(runtime, 'Apply now');

    expect(runtime.services.lockScreen.appliedImages).toHaveLength(1);
  });

  it('reports a failure', async () => {
    const runtime = await renderStudio(WALLPAPER_SCENARIOS['studio-android']);
    runtime.services.lockScreen.canApply = false;

    await exportWith(runtime, 'Apply now');

    expect(screen.getByText(/lock screen couldn’t be changed/)).toBeOnTheScreen();
  });
});

describe('daily refresh', () => {
  it('reports how many days are ready', async () => {
    const runtime = await renderStudio();

    await pressControl('switch', 'Refresh every day');
    await advanceTime(runtime, REFRESH_DURATION_MS);

    expect(screen.getByText('Ready for 14 days')).toBeVisible();
  });

  it('waits while the user touches the screen', async () => {
    const runtime = await renderStudio(buildStudioScenario({ isDailyRefreshOn: true }));

    await advanceTime(runtime, 3000);
    fireEvent(getPreview(), 'touchMove');
    await advanceTime(runtime, 3000);

    expect(runtime.services.lockScreen.writtenNames).toEqual([]);
  });

  it('reports a failure', async () => {
    const runtime = await renderStudio(WALLPAPER_SCENARIOS['studio-refresh-failed']);

    await advanceTime(runtime, REFRESH_DURATION_MS);

    expect(screen.getByText(/daily refresh didn’t finish/)).toBeVisible();
  });

  it('names the background that replaces a premium one', async () => {
    await renderStudio(buildStudioScenario({ isDailyRefreshOn: true }));

    await pressControl('radio', 'Minarets');
    await pressControl('radio', /^Dunes/);

    expect(screen.getByText(/the daily refresh uses “Minarets”/)).toBeVisible();
  });

  it.each([
    ['studio-help-ios', 'Set Wallpaper Photo'],
    ['studio-help-android', 'Battery: Unrestricted'],
  ])('explains the automation in %s', async (scenarioName, expectedLabel) => {
    await renderStudio(WALLPAPER_SCENARIOS[scenarioName]);

    await pressButton('Help');

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('draws the preview once the fonts can be read again', async () => {
    const { services } = await renderStudio(WALLPAPER_SCENARIOS['studio-fonts-failed']);

    services.fontFiles.isReadable = true;
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Save to photos' })).toBeEnabled();
  });

  it('says that the events are missing if the database cannot be read', async () => {
    await renderStudio(WALLPAPER_SCENARIOS['studio-database-failed']);

    expect(screen.getByText('Your events and tasks couldn’t be opened')).toBeVisible();
  });
});
