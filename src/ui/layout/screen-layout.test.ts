import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../../dev/scenarios/sample-events';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/render-app';
import { returnToForeground } from '../../../test/support/runtime';
import { MS_PER_DAY } from '../../domain/time';

describe('a screen that was covered', () => {
  it('shows a setting that changed on another tab', async () => {
    await renderApp();
    await pressControl('tab', 'Calendar');
    await pressButton('Show the Gregorian calendar');

    await pressControl('tab', 'Home');

    expect(screen.getByRole('heading', { name: '18 January 2027' })).toBeVisible();
  });

  it('translates a cached text after a change of language', async () => {
    const event = buildEvent({ time: { kind: 'allDay', dayCount: 1 } });
    await renderApp({ seedStores: ({ organizer }) => organizer.saveChanges({ events: [event] }) });
    await pressControl('tab', 'Settings');
    await pressButton(/^Language/);
    await pressControl('radio', 'العربية');

    await pressControl('tab', 'الرئيسية');

    expect(screen.getByTestId('today-agenda')).toHaveTextContent(/طوال اليوم/);
  });

  it('shows a status that changed with the clock alone', async () => {
    const { services } = await renderApp({
      path: '/qibla',
      configureServices: ({ billing }) => billing.grantPremium(),
    });
    await pressControl('tab', 'Home');
    services.billing.check = { status: 'unavailable' };
    services.clock.fixedInstant = new Date(services.clock.getNow().getTime() + 8 * MS_PER_DAY);
    await returnToForeground();

    await pressControl('tab', 'Qibla');

    expect(screen.getByTestId('crown-badge')).toBeVisible();
  });
});

it('mounts the calendar behind Home after the launch', async () => {
  const runtime = await renderApp();

  await advanceTime(runtime, 2000);

  expect(screen.getByTestId('day-2027-01-18', { includeHiddenElements: true })).not.toBeVisible();
});
