import table from '../../../assets/data/cities.json';
import { searchCities } from '.';

it.each([
  ['makkah', 'Mecca', 'SA'],
  ['Mecca', 'Mecca', 'SA'],
  ['مكه', 'Mecca', 'SA'],
  ['مَكَّة المُكَرَّمَة', 'Mecca', 'SA'],
  ['رياض', 'Riyadh', 'SA'],
  ['\u200Fالريـــاض ', 'Riyadh', 'SA'],
  ['ar-riyadh', 'Riyadh', 'SA'],
  ['المدينة', 'Medina', 'SA'],
  ['jedah', 'Jeddah', 'SA'],
  ['sao paulo', 'São Paulo', 'BR'],
  ['  LONDON ', 'London', 'GB'],
  ['lon', 'London', 'GB'],
  ['tromso', 'Tromsø', 'NO'],
  ['İstanbul', 'Istanbul', 'TR'],
  ['اسطنبول', 'Istanbul', 'TR'],
  ['ابوظبى', 'Abu Dhabi', 'AE'],
  ['اسكندريه', 'Alexandria', 'EG'],
  ['new york', 'New York City', 'US'],
  ['Tripoli, Lebanon', 'Tripoli', 'LB'],
  ['london canada', 'London', 'CA'],
])('puts first, for "%s", %s in %s', (query, name, countryCode) => {
  expect(searchCities(table, query)[0]).toMatchObject({ name: { en: name }, countryCode });
});

it.each(['', '   ', '=;#~', 'zzyzxq'])('finds nothing for "%s"', (query) => {
  expect(searchCities(table, query)).toEqual([]);
});

it('gives the region of a city whose name repeats in its country', () => {
  expect(searchCities(table, 'springfield')[0].regionName).toBe('Missouri');
});

it('gives no region for a unique name', () => {
  expect(searchCities(table, 'riyadh')[0].regionName).toBeNull();
});

it.each(['Jerusalem', 'Laayoune'])('gives no country name for %s', (query) => {
  expect(searchCities(table, query)[0].countryName).toBeNull();
});
