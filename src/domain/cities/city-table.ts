import { getElement } from '../math';
import type { PrayerLocation } from '../prayer';
import type { LocalizedName } from '../text';

export interface City extends PrayerLocation {
  /** The city's row in the table. It changes when the table is regenerated, so it is never stored. */
  rowIndex: number;
  name: LocalizedName;
  countryCode: string;
  /** Null for a city that is shown without a country. */
  countryName: LocalizedName | null;
  /** Null unless another city of the country has the same name. */
  regionName: string | null;
}

/** The bundled cities as one array per column, in descending order of population. */
export interface CityTable {
  names: string[];
  /** An empty string if the city has no Arabic name. */
  arabicNames: string[];
  /** Degrees times `COORDINATE_SCALE`. */
  latitudes: number[];
  longitudes: number[];
  elevationsMeters: number[];
  populations: number[];
  areaIndexes: number[];
  areas: CityArea[];
  /** See `createIndexLine`. */
  latinIndex: string;
  arabicIndex: string;
}

/** The fields that many cities share. */
export type CityArea = Pick<City, 'countryCode' | 'countryName' | 'regionName' | 'timeZone'>;

export const COORDINATE_SCALE = 10_000;

export function getCityArea(table: CityTable, rowIndex: number): CityArea {
  return getElement(table.areas, getElement(table.areaIndexes, rowIndex));
}

export function getCity(table: CityTable, rowIndex: number): City {
  const englishName = getElement(table.names, rowIndex);
  return {
    rowIndex,
    name: { en: englishName, ar: getElement(table.arabicNames, rowIndex) || englishName },
    latitude: getElement(table.latitudes, rowIndex) / COORDINATE_SCALE,
    longitude: getElement(table.longitudes, rowIndex) / COORDINATE_SCALE,
    elevationMeters: getElement(table.elevationsMeters, rowIndex),
    ...getCityArea(table, rowIndex),
  };
}
