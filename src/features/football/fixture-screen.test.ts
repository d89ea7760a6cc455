import { screen } from '@testing-library/react-native';

import { OSLO, RIYADH, TORONTO } from '../../../dev/scenarios/locations';
import { buildBroadcaster, buildFeedScenario } from '../../../test/support/football';
import { pressButton, renderApp, restartApp } from '../../../test/support/render-app';

const PATH = '/football/derby';
const OVERRIDE = { broadcastersByFixtureId: { derby: [buildBroadcaster({ name: 'Derby TV' })] } };

function renderDetails(feedFields, scenario) {
  return renderApp(buildFeedScenario(feedFields, { path: PATH, ...scenario }));
}

it('opens the broadcasts of a fixture on a tap', async () => {
  await renderApp(buildFeedScenario(OVERRIDE));

  await pressButton(/^Al-Hilal versus Al-Nassr/);

  expect(screen.getByTestId('broadcaster')).toHaveTextContent(/^Derby TV/);
});

it('lists TV and streaming apart', async () => {
  await renderDetails();

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Round 17',
    'In your country',
    'TV',
    'Streaming',
    'In other countries',
    'TV',
    'Streaming',
  ]);
});

it.each([
  ['Thmanyah', RIYADH],
  ['Fox Sports', TORONTO],
])('lists %s first in a country that it covers', async (name, location) => {
  await renderDetails({}, { settings: { location } });

  expect(screen.getAllByTestId('broadcaster')[0]).toHaveTextContent(name, { exact: false });
});

it.each([
  'France · Germany · Austria · Switzerland',
  'Arabsat Badr 26°E',
  '11919 H 27500',
  'Rights to 2030-31.',
])('shows the detail "%s"', async (text) => {
  await renderDetails();

  expect(screen.getByText(text)).toBeVisible();
});

it('keeps a frequency left to right and in Latin digits in Arabic', async () => {
  await renderDetails({}, { settings: { language: 'ar' } });

  expect(screen.getByText('\u200E11919 H 27500\u200E')).toBeVisible();
});

it('says when no broadcaster covers the country', async () => {
  await renderDetails({}, { settings: { location: OSLO } });

  expect(screen.getByText('No broadcaster is listed yet')).toBeVisible();
});

it('shows the cached broadcasts of an opened fixture offline', async () => {
  const runtime = await renderDetails(OVERRIDE);
  runtime.services.feed.status = 'offline';

  await restartApp(runtime, PATH);

  expect(screen.getByText('Derby TV')).toBeVisible();
});

it('falls back to the rights holders for a fixture first opened offline', async () => {
  const { services } = await renderApp(buildFeedScenario(OVERRIDE));
  services.feed.status = 'offline';

  await pressButton(/^Al-Hilal versus Al-Nassr/);

  expect(screen.getByText('Season rights holders')).toBeVisible();
});

it('leads from a link to an unknown fixture to the list', async () => {
  await renderDetails({}, { path: '/football/unknown' });

  await pressButton('See all matches');

  expect(screen.getByTestId('fixture-derby')).toBeVisible();
});

it('does not send the identifier in a link to an unknown fixture', async () => {
  const { services } = await renderDetails({}, { path: '/football/unknown' });

  expect(services.feed.requests).not.toContain('broadcasts unknown');
});
