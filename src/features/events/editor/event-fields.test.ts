import { fireEvent, screen } from '@testing-library/react-native';

import { FAMILY_VISIT } from '../../../../dev/scenarios/sample-events';
import {
  addReminder,
  openNewEvent,
  renderWithEvents,
  saveEvent,
  selectDate,
  selectOptions,
} from '../../../../test/support/event-editor';
import { buildFixedTime } from '../../../../test/support/events';
import { pressButton, pressControl } from '../../../../test/support/render-app';

describe('the fields', () => {
  it.each([
    ['2027-03-05', { year: 2027, month: 3, day: 5 }],
    ['2027-02-30', { year: 2027, month: 1, day: 18 }],
    ['0001-01-01', { year: 2027, month: 1, day: 18 }],
  ])('starts from the linked date %s only if it is valid', async (date, expectedStart) => {
    const runtime = await openNewEvent({ path: `/events/new?date=${date}` });

    expect((await saveEvent(runtime)).start).toEqual(expectedStart);
  });

  it('saves the notes', async () => {
    const runtime = await openNewEvent();

    fireEvent.changeText(screen.getByLabelText('Notes'), 'Table for four\nبجوار النافذة');

    expect((await saveEvent(runtime)).notes).toBe('Table for four\nبجوار النافذة');
  });

  it('saves an all-day event of several days', async () => {
    const runtime = await openNewEvent();

    await pressControl('switch', 'All day');
    await selectDate('End date', /20 January/);

    expect((await saveEvent(runtime)).time).toEqual({ kind: 'allDay', dayCount: 3 });
  });

  it('picks an exact minute on the 24-hour clock', async () => {
    const runtime = await openNewEvent({ settings: { timeFormat: '24h' } });

    await pressButton(/^Starts at/);
    await pressControl('radio', 'Hour 21');
    await pressButton('Increase the time by a minute');

    expect((await saveEvent(runtime)).time).toEqual(buildFixedTime('21:01', 60));
  });

  it('says that an end before the start is on the next day', async () => {
    await openNewEvent();

    await selectOptions(/^Ends at/, ['AM']);

    expect(screen.getByText('Ends the next day')).toBeVisible();
  });

  it('notes a prayer that the event spans', async () => {
    await openNewEvent();

    await selectOptions(/^Ends at/, ['Hour 4']);

    expect(screen.getByText(/^During this event: Asr at 3:0\d PM$/)).toBeVisible();
  });

  it('saves a start relative to a prayer', async () => {
    const runtime = await openNewEvent();

    await pressControl('radio', 'Around a prayer');
    await selectOptions('Start', ['Maghrib', 'Before', '20 minutes']);
    await pressButton('Decrease the duration');

    expect((await saveEvent(runtime)).time).toEqual({
      kind: 'prayer',
      prayer: 'maghrib',
      offsetMinutes: -20,
      durationMinutes: 45,
    });
  });

  it('saves a weekly series with its weekdays and interval', async () => {
    const runtime = await openNewEvent();

    await pressButton('Repeat');
    await pressControl('radio', 'Weekly');
    await pressControl('checkbox', 'Thursday');
    await pressButton('Increase the interval');

    expect((await saveEvent(runtime)).recurrence).toMatchObject({ weekdays: [1, 4], interval: 2 });
  });

  it('keeps the only weekday of a weekly series selected', async () => {
    await openNewEvent();
    await pressButton('Repeat');
    await pressControl('radio', 'Weekly');

    await pressControl('checkbox', 'Monday');

    expect(screen.getByRole('checkbox', { name: 'Monday' })).toBeChecked();
  });

  it.each([
    ['Hijri', { year: 1448, month: 8, day: 12 }],
    ['Gregorian', { year: 2027, month: 1, day: 20 }],
  ])('saves the end of a %s series in its calendar', async (calendarName, expectedUntil) => {
    const runtime = await openNewEvent();
    await selectOptions('Repeat', ['Daily']);

    await pressControl('radio', calendarName);
    await selectDate('Repeat until', /20 January/);

    expect((await saveEvent(runtime)).recurrence.until).toEqual(expectedUntil);
  });
});

describe('the reminders', () => {
  const openFamilyVisit = () => renderWithEvents('/events/family-visit/edit', [FAMILY_VISIT]);

  it('offers no fourth reminder', async () => {
    await openFamilyVisit();

    await addReminder('At the start');

    expect(screen.queryByRole('button', { name: 'Add a reminder' })).toBeNull();
  });

  it('warns that a reminder cannot arrive while notifications are blocked', async () => {
    await openNewEvent({
      configureServices: ({ notifications }) => {
        notifications.permission = 'blocked';
      },
    });

    await addReminder('At the start');

    expect(screen.getByText('Alerts are blocked')).toBeVisible();
  });

  it('removes a reminder', async () => {
    const runtime = await openFamilyVisit();

    await pressButton('Remove the reminder: 1 day before');

    expect((await saveEvent(runtime)).reminderMinutes).toEqual([15]);
  });

  it('adds a custom reminder in order', async () => {
    const runtime = await openFamilyVisit();

    await pressButton('Add a reminder');
    await pressButton('Another time');
    await pressControl('radio', 'Hours');
    await pressButton('Add this reminder');

    expect((await saveEvent(runtime)).reminderMinutes).toEqual([15, 180, 1440]);
  });
});
