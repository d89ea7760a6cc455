import { screen } from '@testing-library/react-native';

import { CALENDAR_SCENARIOS, WITH_ORGANIZER_DATA } from '../../../dev/scenarios/calendar';
import { buildEvent, FAMILY_VISIT } from '../../../dev/scenarios/sample-events';
import { renderApp } from '../../../test/support/render-app';

it.each(['Quran circle', 'Renew passport'])('shows %s on Home', async (title) => {
  await renderApp(WITH_ORGANIZER_DATA);

  expect(screen.getByText(title)).toBeVisible();
});

it('replaces the ended events of a full day with their count', async () => {
  const morningEvents = ['a', 'b', 'c', 'd', 'e'].map((id) => buildEvent({ id }));

  await renderApp({
    seedStores: ({ organizer }) =>
      organizer.saveChanges({ events: [...morningEvents, FAMILY_VISIT] }),
  });

  expect(screen.getByTestId('today-agenda')).toHaveTextContent(/^Family visit.*5 more today$/);
});

it('keeps the prayer times while the database cannot be opened', async () => {
  await renderApp({ ...CALENDAR_SCENARIOS['calendar-database-error'], path: '/' });

  expect(screen.getByText(/couldn’t be opened/)).toBeVisible();
  expect(screen.getByLabelText('Fajr, 5:18 AM')).toBeVisible();
});
