import { screen } from '@testing-library/react-native';

import { buildEvent, FAMILY_VISIT, QURAN_CIRCLE } from '../../../../dev/scenarios/sample-events';
import {
  enterTitle,
  getStoredEvents,
  renderWithEvents,
  waitUntilSheetCloses,
} from '../../../../test/support/event-editor';
import { pressButton } from '../../../../test/support/render-app';

async function renameFamilyVisit(scopeName) {
  const runtime = await renderWithEvents('/calendar?date=2027-02-17', [FAMILY_VISIT]);
  await pressButton(/^Family visit/);
  await pressButton('Edit');
  await pressButton(scopeName);
  await waitUntilSheetCloses();
  enterTitle('Iftar');
  await pressButton('Save');
  return runtime;
}

it.each([
  ['2027-02-17', '17 February 2027'],
  ['2027-02-18', '18 March 2027'],
  ['invalid', '18 January 2027'],
])('opens the occurrence nearest to the linked date %s', async (date, expectedDate) => {
  await renderWithEvents(`/events/family-visit?date=${date}`, [FAMILY_VISIT]);

  expect(screen.getByText(expectedDate)).toBeVisible();
});

it('opens an event whose id has reserved URL characters', async () => {
  await renderWithEvents('/calendar', [buildEvent({ id: 'a/b?c#d e@example.com' })]);

  await pressButton(/^Dentist/);
  await pressButton('Edit');

  expect(screen.getByDisplayValue('Dentist')).toBeVisible();
});

it.each(['3:28 – 4:13 PM', '20 min after Asr'])(
  'shows "%s" for a prayer-relative event',
  async (text) => {
    await renderWithEvents('/events/quran-circle', [QURAN_CIRCLE]);
    expect(screen.getByText(text)).toBeVisible();
  },
);

it('leads from a missing event to the calendar', async () => {
  await renderWithEvents('/events/unknown', []);

  await pressButton('Open the calendar');

  expect(screen).toHavePathname('/calendar');
});

it('shows the event after Retry opens the database', async () => {
  const runtime = await renderWithEvents('/events/family-visit', [FAMILY_VISIT], {
    configureServices: ({ database }) => {
      database.canOpen = false;
    },
  });
  runtime.services.database.canOpen = true;

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Family visit' })).toBeVisible();
});

describe.each([
  ['This occurrence', ['Family visit', 'Iftar']],
  ['The whole series', ['Iftar']],
])('editing "%s"', (scopeName, expectedTitles) => {
  it('changes only that scope', async () => {
    const runtime = await renameFamilyVisit(scopeName);

    expect(getStoredEvents(runtime).map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('returns to the details of the edited date', async () => {
    await renameFamilyVisit(scopeName);

    expect(screen.getByRole('heading', { name: 'Iftar' })).toBeVisible();
    expect(screen.getByText('17 February 2027')).toBeVisible();
  });

  it('leaves one step back to the calendar', async () => {
    await renameFamilyVisit(scopeName);

    await pressButton('Back');

    expect(screen).toHavePathname('/calendar');
  });
});

it('keeps an occurrence in its series when it is saved unchanged', async () => {
  const path = '/events/family-visit/edit?date=2027-02-17&scope=occurrence';
  const runtime = await renderWithEvents(path, [FAMILY_VISIT]);
  await pressButton('Save');
  expect(getStoredEvents(runtime)).toEqual([FAMILY_VISIT]);
});

describe('deleting a single event', () => {
  const openDentist = () => renderWithEvents('/events/dentist', [buildEvent()]);

  it('asks for no scope', async () => {
    const runtime = await openDentist();

    await pressButton('Delete');

    expect(getStoredEvents(runtime)).toEqual([]);
  });

  it('stays on the event and shows an error if the write fails', async () => {
    const runtime = await openDentist();
    runtime.services.database.isDiskFull = true;

    await pressButton('Delete');

    expect(screen.getByText(/^The event couldn’t be deleted/)).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Dentist' })).toBeVisible();
  });

  it('can retry an Undo that failed', async () => {
    const runtime = await openDentist();
    await pressButton('Delete');
    runtime.services.database.isDiskFull = true;
    await pressButton('Undo');
    runtime.services.database.isDiskFull = false;

    await pressButton('Retry');

    expect(getStoredEvents(runtime)).toMatchObject([{ title: 'Dentist' }]);
  });
});
