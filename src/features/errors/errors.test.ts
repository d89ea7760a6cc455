import { fireEvent, screen } from '@testing-library/react-native';

import { ERROR_SCENARIOS } from '../../../dev/scenarios/errors';
import { pressButton, renderApp } from '../../../test/support/render-app';

describe('after a render error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  it('shows the error screen', async () => {
    await renderApp(ERROR_SCENARIOS['error-boundary']);

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  });

  it('returns to Home on a retry once the cause is gone', async () => {
    const { services } = await renderApp(ERROR_SCENARIOS['error-boundary']);
    services.clock.fixedInstant = new Date('2027-01-18T10:00Z');

    await pressButton('Try again');

    expect(screen.getByRole('timer')).toBeVisible();
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    await renderApp(ERROR_SCENARIOS['error-disk-full']);
    await pressButton('Increase Hijri adjustment');
  });

  it('tells the user', () => {
    expect(screen.getByText(/^Your change couldn’t be saved/)).toBeVisible();
  });

  it('dismisses the message on a press', () => {
    fireEvent.press(screen.getByText(/^Your change couldn’t be saved/));

    expect(screen.queryByText(/^Your change couldn’t be saved/)).toBeNull();
  });

  it('keeps showing the stored value', () => {
    expect(screen.getByText('Today is 10 Sha’ban')).toBeVisible();
  });
});

it('opens Home for an unknown link', async () => {
  await renderApp({ path: '/unknown' });

  expect(screen.getByRole('timer')).toBeVisible();
});
