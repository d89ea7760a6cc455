import { screen } from '@testing-library/react-native';

import {
  BACKUP_SCENARIOS,
  buildBackupText,
  buildPickScenario,
} from '../../../dev/scenarios/backup';
import { buildCalendarText } from '../../../dev/scenarios/sample-calendars';
import { buildEvent } from '../../../dev/scenarios/sample-events';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/render-app';

async function pressAndCompleteJob(runtime, buttonName) {
  await pressButton(buttonName);
  await advanceTime(runtime, 100);
}

async function renderWithFile(scenario) {
  const runtime = await renderApp(scenario);
  await pressAndCompleteJob(runtime, 'Choose a file');
  return runtime;
}

function countEvents({ stores }) {
  return stores.organizer.getState().events.length;
}

describe('backup', () => {
  it('is shared from Settings as a dated JSON file', async () => {
    const { services } = await renderApp({ path: '/settings' });

    await pressButton('Backup and import');
    await pressButton('Save a backup');

    expect(services.files.sharedFile).toMatchObject({
      name: 'prayer-calendar-backup-2027-01-18.json',
      mimeType: 'application/json',
    });
  });

  it('reports a file that cannot be written', async () => {
    await renderApp(BACKUP_SCENARIOS['backup-share-failed']);

    await pressButton('Save a backup');

    expect(screen.getByText(/^The file couldn’t be created/)).toBeVisible();
  });

  it('is refused if it would be too large to restore', async () => {
    // 900 notes of 60,000 bytes are 54 MB.
    const notes = 'ﷺ'.repeat(20_000);
    const events = Array.from({ length: 900 }, (_, index) =>
      buildEvent({ id: `${index}`, notes, start: { year: 2020, month: 1, day: 1 } }),
    );
    const runtime = await renderApp({
      path: '/backup',
      seedStores: ({ organizer }) => organizer.saveChanges({ events }),
    });
    await advanceTime(runtime, 100);

    await pressButton('Save a backup');

    expect(screen.getByText(/^This backup would be too large/)).toBeVisible();
  });

  it('is disabled while the database cannot be opened', async () => {
    await renderApp(BACKUP_SCENARIOS['backup-database-error']);

    expect(screen.getByRole('button', { name: 'Save a backup' })).toBeDisabled();
  });
});

describe('restore', () => {
  const PREVIEW = BACKUP_SCENARIOS['backup-restore-preview'];

  it('counts the 4 events, 5 tasks and 3 bookmarks that it will add', async () => {
    await renderWithFile(PREVIEW);

    expect(screen.getByText(/^12 items will be added or updated/)).toBeVisible();
  });

  it('changes nothing before the user confirms', async () => {
    expect(countEvents(await renderWithFile(PREVIEW))).toBe(0);
  });

  it('adds the events when the user confirms', async () => {
    const runtime = await renderWithFile(PREVIEW);

    await pressButton('Restore this backup');

    expect(countEvents(runtime)).toBe(4);
  });

  it('takes the settings when their switch is on', async () => {
    const { stores } = await renderWithFile(PREVIEW);

    await pressControl('switch', /^Settings/);
    await pressButton('Restore this backup');

    expect(stores.settings.getState().location.name.en).toBe('Istanbul');
  });

  it('does not preselect replacing the phone’s Quran position', async () => {
    await renderWithFile({
      ...PREVIEW,
      seedStores: ({ quran }) => quran.saveLastRead(7, new Date(0)),
    });

    expect(screen.getByRole('switch', { name: /^Quran position/ })).not.toBeChecked();
  });

  it('reports a failed write', async () => {
    await renderWithFile(BACKUP_SCENARIOS['backup-restore-failed']);

    await pressButton('Restore this backup');

    expect(screen.getByText(/^The backup couldn’t be restored/)).toBeVisible();
  });

  it.each([
    ['This backup is incomplete', (text) => text.slice(0, 900)],
    ['This isn’t a backup from this app', () => '{}'],
    ['This backup is from a newer version', (text) => text.replace('"version":1', '"version":2')],
    ['This backup is damaged', (text) => text.replace('"month":8', '"month":13')],
  ])('says "%s"', async (title, editText) => {
    await renderWithFile(buildPickScenario('restore', () => editText(buildBackupText())));

    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  });
});

describe('import', () => {
  const PREVIEW = BACKUP_SCENARIOS['backup-import-preview'];

  it.each([
    ['a converted time', /6:00 – 7:30 PM/],
    ['why an event is changed', /^Daylight saving moves its time/],
    ['why an event is left out', 'It repeats in a way that this app can’t follow.'],
  ])('previews %s', async (_, text) => {
    await renderWithFile(PREVIEW);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('adds the previewed events to the 4 stored ones', async () => {
    const runtime = await renderWithFile(PREVIEW);

    await pressAndCompleteJob(runtime, 'Add 4 events');

    // The London series is stored in two parts.
    expect(countEvents(runtime)).toBe(4 + 5);
  });

  it('opens the calendar afterwards', async () => {
    await pressAndCompleteJob(await renderWithFile(PREVIEW), 'Add 4 events');

    await pressButton('Open the calendar');

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
  });

  it('says so when leaving the screen stops it', async () => {
    const runtime = await renderWithFile(PREVIEW);
    await pressButton('Add 4 events');

    await pressAndCompleteJob(runtime, 'Back');

    expect(screen.getByText(/^The import was stopped/)).toBeVisible();
  });

  it('reports a failed write', async () => {
    const runtime = await renderWithFile(BACKUP_SCENARIOS['backup-import-failed']);

    await pressAndCompleteJob(runtime, 'Add 4 events');

    expect(screen.getByText(/^Not every event could be saved/)).toBeVisible();
  });

  it('says that a calendar has no events', async () => {
    await renderWithFile(BACKUP_SCENARIOS['backup-import-empty']);

    expect(screen.getByRole('heading', { name: 'This file has no events' })).toBeVisible();
  });

  it('shows progress while it reads the file', async () => {
    await renderApp(PREVIEW);

    await pressButton('Choose a file');

    expect(screen.getByRole('progressbar', { name: 'Reading the file' })).toBeVisible();
  });

  it('returns to its start when reading is canceled', async () => {
    const runtime = await renderApp(PREVIEW);
    await pressButton('Choose a file');

    await pressAndCompleteJob(runtime, 'Cancel');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  it('stays at its start when the picker is canceled', async () => {
    await renderWithFile({ path: '/backup/import' });

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  it.each([
    [/^The limit is 50 MB/, () => 'a'.repeat(50 * 1024 * 1024 + 1)],
    [/^The limit is 100000 events/, () => buildCalendarText(Array(100_001).fill([]))],
  ])('refuses a file over a limit with %s', async (message, buildText) => {
    await renderWithFile(buildPickScenario('import', buildText));

    expect(screen.getByText(message)).toBeVisible();
  });
});

describe('export', () => {
  async function shareCalendar(scenarioName, buttonName) {
    const runtime = await renderApp(BACKUP_SCENARIOS[scenarioName]);
    await pressButton(buttonName);
    await pressAndCompleteJob(runtime, 'Share the file');
    return runtime.services.files.sharedFile.text.match(/(?<=^SUMMARY:).*/gm);
  }

  it('says that a prayer-relative series is listed for one year', async () => {
    await renderApp(BACKUP_SCENARIOS['backup-export-all']);

    await pressButton(/^Export all events/);

    expect(screen.getByText(/each date is listed, up to one year ahead/)).toBeOnTheScreen();
  });

  it('shares all events', async () => {
    const titles = await shareCalendar('backup-export-all', /^Export all events/);

    expect(new Set(titles)).toEqual(
      new Set(['Dentist', 'Family visit', 'Quran circle', 'Umrah trip']),
    );
  });

  it('shares one event from its details', async () => {
    const titles = await shareCalendar('backup-export-event', 'Export this event');

    expect(new Set(titles)).toEqual(new Set(['Family visit']));
  });

  it('shares five prayers for each of the 30 days of Sha’ban 1448', async () => {
    expect(await shareCalendar('backup-export-timetable', 'Export prayer times')).toHaveLength(150);
  });
});
