import { screen } from '@testing-library/react-native';

import { MECCA } from '../../dev/scenarios/locations';
import { pressButton, pressControl, renderApp } from '../support/render-app';

function readEveningMinutes(prayerName) {
  const label = screen.getByLabelText(new RegExp(`^${prayerName}, `)).props['aria-label'];
  const [hour, minute] = label.match(/\d+/g).map(Number);
  return hour * 60 + minute;
}

it('shows Isha 90 minutes after Maghrib in Mecca once Umm al-Qura is selected', async () => {
  await renderApp({
    path: '/settings',
    settings: { location: MECCA },
    prayerSettings: { methodId: 'muslimWorldLeague' },
  });

  await pressButton(/^Method/);
  await pressControl('radio', /^Umm al-Qura/);
  await pressButton('Back');
  await pressControl('tab', 'Home');

  expect(readEveningMinutes('Isha') - readEveningMinutes('Maghrib')).toBe(90);
});
