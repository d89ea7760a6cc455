import { buildBroadcaster } from '../../../test/support/football';
import { coversCountry, getTerritoryName } from './broadcasters';

it.each([
  [['MENA'], 'MA', true],
  [['MENA'], 'TR', false],
  [['AMERICAS'], 'CA', true],
  [['SOUTHEAST_ASIA'], 'ID', true],
  [['SOUTHEAST_ASIA'], 'IN', false],
  [['FR', 'DE'], 'DE', true],
  [['WORLD'], 'NO', true],
  [['Scandinavia'], 'NO', false],
])('decides that %j covering %s is %s', (territories, countryCode, expected) => {
  expect(coversCountry(buildBroadcaster({ territories }), countryCode)).toBe(expected);
});

it.each([
  ['BR', 'en', 'Brazil'],
  ['BR', 'ar', 'البرازيل'],
  ['WORLD', 'en', 'World'],
  ['Scandinavia', 'ar', 'Scandinavia'],
])('names %s in %s as %s', (code, language, expected) => {
  expect(getTerritoryName(code, language)).toBe(expected);
});
