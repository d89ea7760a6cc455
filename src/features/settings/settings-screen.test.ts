import { screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SETTINGS_SCENARIOS } from '../../../dev/scenarios/settings';
import { pressButton, pressControl, renderApp } from '../../../test/support/render-app';

const SETTINGS = { path: '/settings' };

async function selectOption(rowName, optionName) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

describe('calculation', () => {
  it('shows today’s Asr under each school', async () => {
    await renderApp(SETTINGS);

    await pressButton(/^Asr/);

    expect(screen.getByRole('radio', { name: /^Hanafi/ })).toHaveTextContent(/Asr 3:5\d PM/);
  });

  it('selects the custom method when an angle changes', async () => {
    const { stores } = await renderApp({ path: '/method' });

    await pressButton('Increase Fajr angle');

    expect(stores.settings.getState().prayer).toMatchObject({
      methodId: 'custom',
      customFajrDegrees: 18.5,
    });
  });

  it('shows the effect of a correction', async () => {
    await renderApp({ path: '/settings/corrections' });

    await pressButton('Increase Asr');

    expect(screen.getByText('3:09 PM')).toBeVisible();
  });

  it('removes all corrections', async () => {
    await renderApp(SETTINGS_SCENARIOS['settings-corrections']);

    await pressButton('Remove all corrections');

    expect(screen.getAllByText('0')).toHaveLength(6);
  });
});

describe('Hijri adjustment', () => {
  it('moves today’s Hijri date', async () => {
    await renderApp(SETTINGS);

    await pressButton('Decrease Hijri adjustment');

    expect(screen.getByText('Today is 9 Sha’ban')).toBeVisible();
  });

  it('stops at 2 days', async () => {
    await renderApp({ ...SETTINGS, prayerSettings: { hijriAdjustmentDays: 2 } });

    expect(screen.getByRole('button', { name: 'Increase Hijri adjustment' })).toBeDisabled();
  });
});

describe('display', () => {
  it('switches the language without a restart', async () => {
    await renderApp(SETTINGS);

    await selectOption(/^Language/, 'العربية');

    expect(screen.getByText('اليوم ١٠ شعبان')).toBeOnTheScreen();
  });

  it('switches the direction without a restart', async () => {
    await renderApp(SETTINGS);

    await selectOption(/^Language/, 'العربية');

    expect(screen.UNSAFE_getAllByType(GestureHandlerRootView)[0].props.style).toContainEqual(
      expect.objectContaining({ direction: 'rtl' }),
    );
  });

  it.each([
    [/^Time format/, '24-hour', 'Asr, 15:08, next'],
    [/^Digits/, /^Eastern Arabic/, 'Fajr, ٥:١٨ AM'],
  ])('applies the choice in %p to Home', async (rowName, optionName, expectedLabel) => {
    await renderApp(SETTINGS);

    await selectOption(rowName, optionName);
    await pressControl('tab', 'Home');

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it('passes the appearance to the system', async () => {
    const { services } = await renderApp(SETTINGS);

    await selectOption(/^Appearance/, 'Dark');

    expect(services.device.appearance).toBe('dark');
  });
});
