import { loadQuranMetadata } from '../../storage/bundled-data';
import { getPageJuzNumber, locateAyah, parseAyahId, parsePageNumber } from './metadata';

describe('locateAyah', () => {
  it.each([
    [1, 'Al-Fatiha', 1, 1, 1],
    [148, 'Al-Baqara', 141, 21, 1],
    [149, 'Al-Baqara', 142, 22, 2],
    [262, 'Al-Baqara', 255, 42, 3],
    [2141, 'Al-Kahf', 1, 293, 15],
    [6236, 'An-Nas', 6, 604, 30],
  ])('finds id %i at %s %i, page %i, juz %i', (ayahId, name, ayahNumber, pageNumber, juzNumber) => {
    expect(locateAyah(loadQuranMetadata(), ayahId)).toMatchObject({
      surah: { name: { en: name } },
      ayahNumber,
      pageNumber,
      juzNumber,
    });
  });
});

// The headers of the Madinah print, as Quran for Android's page data gives them.
it.each([
  [61, 3],
  [62, 4],
  [121, 6],
  [122, 7],
  [201, 10],
  [202, 11],
  [501, 25],
  [502, 26],
])('gives page %i the juz number %i', (pageNumber, expectedJuzNumber) => {
  expect(getPageJuzNumber(loadQuranMetadata(), pageNumber)).toBe(expectedJuzNumber);
});

describe('parsePageNumber', () => {
  it.each([
    ['1', 1],
    [' 604 ', 604],
    ['٢٩٣', 293],
  ])('reads "%s" as %i', (text, expected) => {
    expect(parsePageNumber(text)).toBe(expected);
  });

  it.each(['', '0', '605', '-3', '2.5', '1e2', 'ten'])('rejects "%s"', (text) => {
    expect(parsePageNumber(text)).toBeNull();
  });
});

it('rejects an ayah id after the last ayah', () => {
  expect(parseAyahId('6237')).toBeNull();
});
