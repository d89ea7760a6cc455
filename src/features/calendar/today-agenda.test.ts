import { screen } from '@testing-library/react-native';

import { CALENDAR_SCENARIOS, WITH_ORGANIZER_DATA } from '../../../dev/scenarios/calendar';
import { buildEvent, FAMILY_VISIT } from '../../../dev/scenarios/sample-events';
import { renderWithEvents } from '../../../test/support/event-editor';
import { renderApp } from '../../../test/support/render-app';

it.each(['Quran circle', 'Renew passport'])('shows %s on Home', async (title) => {
  await renderApp(WITH_ORGANIZER_DATA);

  expect(screen.getByText(title)).toBeVisible();
});

describe('a full day', () => {
  function buildFiveEvents(overrides) {
    return ['a', 'b', 'c', 'd', 'e'].map((id) => buildEvent({ id, ...overrides }));
  }

  it('replaces the ended events with their count', async () => {
    await renderWithEvents('/', [...buildFiveEvents(), FAMILY_VISIT]);
    expect(screen.getByTestId('today-agenda')).toHaveTextContent(/^Family visit.*5 more today$/);
  });

  it('shows a coming event before further all-day events', async () => {
    const allDayEvents = buildFiveEvents({ time: { kind: 'allDay', dayCount: 1 } });
    await renderWithEvents('/', [...allDayEvents, FAMILY_VISIT]);
    expect(screen.getByTestId('today-agenda')).toHaveTextContent(/Family visit.*2 more today$/);
  });

  it('shows the last events once all have ended', async () => {
    await renderWithEvents('/', buildFiveEvents());
    expect(screen.getByTestId('today-agenda')).toHaveTextContent(/^Dentist.*1 more today$/);
  });
});

it('keeps the prayer times while the database cannot be opened', async () => {
  await renderApp({ ...CALENDAR_SCENARIOS['calendar-database-error'], path: '/' });

  expect(screen.getByText(/couldn’t be opened/)).toBeVisible();
  expect(screen.getByLabelText('Fajr, 5:18 AM')).toBeVisible();
});
