import { writeFileSync } from 'node:fs';

import {
  type CityArea,
  type CityTable,
  COORDINATE_SCALE,
  createIndexLine,
  createSearchKeys,
  hasArabicLetter,
} from '../../src/domain/cities';
import { type Language, type LocalizedName, normalizeSearchText } from '../../src/domain/text';
import { ARAB_COUNTRY_CODES, readSourceCities, type SourceCity } from './geonames';

const OUTPUT_PATH = 'assets/data/cities.json';
const MIN_POPULATION_FOR_ALIASES = 100_000;

// Excludes airport codes (upper case) and machine transliterations (lower case).
const LATIN_ALIAS_PATTERN = /^\p{Lu}.*\p{Ll}/u;

// "City" and "مدينة" (city of) are not part of the name that people search for.
const GENERIC_WORD_PATTERN = /^مدينة | City$/;

function getCountryName({ name, countryCode }: SourceCity): LocalizedName | null {
  if (countryCode === 'EH' || /^(East |West )?Jerusalem$/.test(name)) {
    return null;
  }
  // The short style gives "Palestine" and "Hong Kong", but abbreviates other countries.
  const style = ['PS', 'HK', 'MO'].includes(countryCode) ? 'short' : 'long';
  const getName = (language: Language): string =>
    new Intl.DisplayNames(language, { type: 'region', style }).of(countryCode) ?? countryCode;
  return { ar: getName('ar'), en: getName('en') };
}

function listLabels({ name, arabicName, countryCode }: SourceCity): string[] {
  return [name, arabicName].filter(Boolean).map((label) => `${label}, ${countryCode}`);
}

function createAreas(cities: SourceCity[]): Pick<CityTable, 'areas' | 'areaIndexes'> {
  const labelCounts = new Map<string, number>();
  for (const label of cities.flatMap(listLabels)) {
    labelCounts.set(label, (labelCounts.get(label) ?? 0) + 1);
  }
  const serializedAreas = cities.map((city) => {
    const isAmbiguous = listLabels(city).some((label) => labelCounts.get(label) !== 1);
    return JSON.stringify({
      countryCode: city.countryCode,
      countryName: getCountryName(city),
      regionName: isAmbiguous ? city.regionName : null,
      timeZone: city.timeZone,
    } satisfies CityArea);
  });
  const uniqueAreas = [...new Set(serializedAreas)];
  return {
    areas: uniqueAreas.map((area) => JSON.parse(area) as CityArea),
    areaIndexes: serializedAreas.map((area) => uniqueAreas.indexOf(area)),
  };
}

/** Returns "york city" and "city" for "New York City". */
function listWordSuffixes(name: string): string[] {
  const words = normalizeSearchText(name).split(' ');
  return words.slice(1).map((_, index) => words.slice(index + 1).join(' '));
}

function listAliases(city: SourceCity): string[] {
  const hasLatinAliases =
    city.population >= MIN_POPULATION_FOR_ALIASES || ARAB_COUNTRY_CODES.has(city.countryCode);
  const alternateNames = city.alternateNames.filter(
    (name) => hasArabicLetter(name) || (hasLatinAliases && LATIN_ALIAS_PATTERN.test(name)),
  );
  const names = [city.name, city.arabicName];
  return [...names, ...names.flatMap(listWordSuffixes), ...alternateNames];
}

function createIndex(cities: SourceCity[], keyPattern: RegExp): string {
  const listKeys = (names: string[]): string[] =>
    [...new Set(names.flatMap(createSearchKeys))].filter((key) => keyPattern.test(key));
  const lines = cities.map((city, rowIndex) => {
    const nameKeys = listKeys(
      [city.name, city.arabicName].map((name) => name.replace(GENERIC_WORD_PATTERN, '')),
    );
    const aliasKeys = listKeys(listAliases(city)).filter((key) => !nameKeys.includes(key));
    return createIndexLine(rowIndex, nameKeys, aliasKeys);
  });
  return lines.join('');
}

const cities = readSourceCities();
const table: CityTable = {
  names: cities.map((city) => city.name),
  arabicNames: cities.map((city) => city.arabicName),
  latitudes: cities.map((city) => Math.round(city.latitude * COORDINATE_SCALE)),
  longitudes: cities.map((city) => Math.round(city.longitude * COORDINATE_SCALE)),
  elevationsMeters: cities.map((city) => city.elevationMeters),
  populations: cities.map((city) => city.population),
  ...createAreas(cities),
  latinIndex: createIndex(cities, /^[a-z\d]+$/),
  arabicIndex: createIndex(cities, /^\d*[ا-ي][ا-ي\d]*$/),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table)}\n`);
console.log(`Wrote ${cities.length} cities to ${OUTPUT_PATH}`);
