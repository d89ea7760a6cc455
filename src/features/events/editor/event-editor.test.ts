import { screen } from '@testing-library/react-native';

import { buildEvent, QURAN_CIRCLE } from '../../../../dev/scenarios/sample-events';
import {
  enterTitle,
  openNewEvent,
  renderWithEvents,
  saveEvent,
  selectDate,
  selectOptions,
} from '../../../../test/support/event-editor';
import { buildFixedTime } from '../../../../test/support/events';
import { pressButton, pressControl } from '../../../../test/support/render-app';

describe('saving', () => {
  it.each([
    ['  ', 'Give the event a title.'],
    ['a'.repeat(81), 'Shorten the title to 80 characters or fewer.'],
  ])('refuses the title "%s"', async (title, expectedError) => {
    const runtime = await openNewEvent();

    enterTitle(title);

    expect(await saveEvent(runtime)).toBeUndefined();
    expect(screen.getByRole('alert', { name: expectedError })).toBeVisible();
  });

  it('refuses a series that ends before it starts', async () => {
    const runtime = await openNewEvent();
    await selectOptions('Repeat', ['Daily']);
    await selectDate('Repeat until', /20 January/);

    await selectDate('First date', /21 January/);

    expect(await saveEvent(runtime)).toBeUndefined();
    expect(screen.getByRole('alert', { name: /ends before it starts/ })).toBeVisible();
  });

  it('says how often two series conflict', async () => {
    const runtime = await openNewEvent({}, [QURAN_CIRCLE]);
    await pressControl('radio', 'Around a prayer');
    await selectOptions('Repeat', ['Daily']);

    await saveEvent(runtime);

    // 400 days from a Monday hold 58 Mondays.
    expect(screen.getByText('On 10 Sha’ban (18 January) and 57 more days')).toBeVisible();
  });

  it('names the year of a distant conflict', async () => {
    const event = buildEvent({
      start: { year: 2028, month: 1, day: 28 },
      time: buildFixedTime('14:00', 30),
    });
    const runtime = await openNewEvent({}, [event]);
    await selectOptions('Repeat', ['Daily']);
    await saveEvent(runtime);
    expect(screen.getByText('On 1 Ramadan 1449 (28 January 2028)')).toBeVisible();
  });

  it('counts the conflicting events beyond the sheet’s row limit', async () => {
    const events = [...'abcdef'].map((id) => buildEvent({ id, time: buildFixedTime('14:00', 30) }));
    const runtime = await openNewEvent({}, events);

    await saveEvent(runtime);

    expect(screen.getByText('This overlaps 6 other events')).toBeVisible();
    expect(screen.getByText('And 2 more')).toBeVisible();
  });

  it('keeps the form and shows an error if the write fails', async () => {
    const runtime = await openNewEvent();
    runtime.services.database.isDiskFull = true;

    await saveEvent(runtime);

    expect(screen.getByText(/^The event couldn’t be saved/)).toBeVisible();
    expect(screen.getByDisplayValue('Lunch')).toBeVisible();
  });

  it('succeeds at a second attempt after a failed write', async () => {
    const runtime = await openNewEvent();
    runtime.services.database.isDiskFull = true;
    await saveEvent(runtime);

    runtime.services.database.isDiskFull = false;

    expect(await saveEvent(runtime)).toMatchObject({ title: 'Lunch' });
  });

  it('offers to view the new event', async () => {
    await saveEvent(await openNewEvent());

    await pressButton('View');

    expect(screen.getByRole('heading', { name: 'Lunch' })).toBeVisible();
  });
});

describe('leaving', () => {
  it('closes an unchanged form at once', async () => {
    await renderWithEvents('/events/new', []);

    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  it.each([
    ['Keep editing', '/events/new'],
    ['Discard changes', '/'],
  ])('asks about changes, and "%s" leads to %s', async (buttonName, expectedPath) => {
    await openNewEvent();

    await pressButton('Close');
    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPath);
  });
});
