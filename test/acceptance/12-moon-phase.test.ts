import { screen } from '@testing-library/react-native';

import { createRange } from '../../src/domain/math';
import { renderApp } from '../support/render-app';

// The US Naval Observatory gives this full moon at 02:23 in Riyadh, 21 hours before the date ends.
const INSTANTS = createRange(24).map(
  (hour) => `2027-02-21T${String(hour).padStart(2, '0')}:59:00+03:00`,
);

it.each(INSTANTS)('shows at least 98%% illumination on a full-moon date, at %s', async (now) => {
  await renderApp({ path: '/moon', now });

  expect(screen.getByLabelText(/^Illumination: (98|99|100)%$/)).toBeVisible();
});
