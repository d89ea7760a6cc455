import { getElement } from '../math';
import { normalizeSearchText } from '../text';
import { type City, type CityTable, getCity } from './city-table';
import {
  ALIAS_MARKER,
  createSearchKeys,
  encodeKey,
  findIndexRows,
  hasArabicLetter,
  KEY_TERMINATOR,
  NAME_MARKER,
} from './search-index';

const MAX_RESULT_COUNT = 30;
const MAX_QUALIFIER_WORD_COUNT = 4;

// A city's score is its population times the weight of its best match.
const MATCH_KINDS = [
  { prefix: NAME_MARKER, suffix: KEY_TERMINATOR, weight: 100 },
  { prefix: ALIAS_MARKER, suffix: KEY_TERMINATOR, weight: 3 },
  { prefix: NAME_MARKER, suffix: '', weight: 1 },
  { prefix: ALIAS_MARKER, suffix: '', weight: 0.05 },
];

function searchByName(table: CityTable, name: string): City[] {
  const index = hasArabicLetter(name) ? table.arabicIndex : table.latinIndex;
  const scoreByRow = new Map<number, number>();
  const indexedKeys = createSearchKeys(name)
    .map(encodeKey)
    .filter((key) => index.includes(key));
  for (const key of indexedKeys) {
    for (const { prefix, suffix, weight } of MATCH_KINDS) {
      // Lines are in descending order of population, so the first matches are the best of their kind.
      for (const rowIndex of findIndexRows(index, prefix + key + suffix, MAX_RESULT_COUNT)) {
        const score = weight * getElement(table.populations, rowIndex);
        scoreByRow.set(rowIndex, Math.max(score, scoreByRow.get(rowIndex) ?? 0));
      }
    }
  }
  return [...scoreByRow]
    .sort(([, firstScore], [, secondScore]) => secondScore - firstScore)
    .slice(0, MAX_RESULT_COUNT)
    .map(([rowIndex]) => getCity(table, rowIndex));
}

function isInArea({ countryCode, countryName, regionName }: City, qualifier: string): boolean {
  const areaNames = [countryCode, countryName?.en, countryName?.ar, regionName].join(' ');
  return ` ${normalizeSearchText(areaNames)}`.includes(` ${qualifier}`);
}

/**
 * Returns the best matches for `query`. If no name matches, the last words are read as a country or
 * region, as in "Tripoli, Lebanon", and the cities there come first.
 */
export function searchCities(table: CityTable, query: string): City[] {
  const words = normalizeSearchText(query).split(' ');
  const minNameWordCount = Math.max(words.length - MAX_QUALIFIER_WORD_COUNT, 1);
  for (let wordCount = words.length; wordCount >= minNameWordCount; wordCount -= 1) {
    const cities = searchByName(table, words.slice(0, wordCount).join(' '));
    const qualifier = words.slice(wordCount).join(' ');
    if (cities.length > 0) {
      const citiesInArea = qualifier ? cities.filter((city) => isInArea(city, qualifier)) : [];
      return [...new Set([...citiesInArea, ...cities])];
    }
  }
  return [];
}
