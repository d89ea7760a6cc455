import { calculateDistanceKm, type Coordinates, KM_PER_LATITUDE_DEGREE } from '../geography';
import { getElement } from '../math';
import { areTimeZonesEquivalent } from '../time';
import { type City, type CityTable, COORDINATE_SCALE, getCity, getCityArea } from './city-table';

const BORDER_RADIUS_KM = 300;
// A phone can be set to a neighboring country's zone. Inside a city, the zone therefore decides
// only between that city and those just across a border.
const CITY_RADIUS_KM = 10;
const URBAN_BORDER_RADIUS_KM = 50;

/** Returns the table's names for `timeZone`: itself, or its equivalents if it is an alias. */
function resolveTimeZones(table: CityTable, timeZone: string): Set<string> {
  const tableTimeZones = new Set(table.areas.map((area) => area.timeZone));
  if (tableTimeZones.has(timeZone)) {
    return new Set([timeZone]);
  }
  return new Set([...tableTimeZones].filter((name) => areTimeZonesEquivalent(timeZone, name)));
}

/** Returns the index of the nearest accepted row within `radiusKm`, or -1. */
function findNearestRow(
  table: CityTable,
  position: Coordinates,
  radiusKm: number,
  isAccepted: (rowIndex: number) => boolean,
): number {
  let nearestRowIndex = -1;
  let nearestDistanceKm = radiusKm;
  table.latitudes.forEach((scaledLatitude, rowIndex) => {
    const latitude = scaledLatitude / COORDINATE_SCALE;
    // The latitude difference is a lower bound of the distance, and rejects most rows cheaply.
    const minDistanceKm = Math.abs(latitude - position.latitude) * KM_PER_LATITUDE_DEGREE;
    if (minDistanceKm >= nearestDistanceKm || !isAccepted(rowIndex)) {
      return;
    }
    const longitude = getElement(table.longitudes, rowIndex) / COORDINATE_SCALE;
    const distanceKm = calculateDistanceKm(position, { latitude, longitude });
    if (distanceKm < nearestDistanceKm) {
      nearestRowIndex = rowIndex;
      nearestDistanceKm = distanceKm;
    }
  });
  return nearestRowIndex;
}

/**
 * Returns the nearest city whose zone is the phone's, since the zone tells on which side of a
 * border the phone is. If there is none within the border radius, returns the nearest city.
 */
export function findNearestCity(
  table: CityTable,
  position: Coordinates,
  phoneTimeZone: string,
): City {
  const nearestRowIndex = findNearestRow(table, position, Infinity, () => true);
  const nearestCity = getCity(table, nearestRowIndex);
  const timeZones = resolveTimeZones(table, phoneTimeZone);
  if (timeZones.has(nearestCity.timeZone)) {
    return nearestCity;
  }
  const isInCity = calculateDistanceKm(position, nearestCity) <= CITY_RADIUS_KM;
  const radiusKm = isInCity ? URBAN_BORDER_RADIUS_KM : BORDER_RADIUS_KM;
  const rowIndex = findNearestRow(table, position, radiusKm, (candidateIndex) =>
    timeZones.has(getCityArea(table, candidateIndex).timeZone),
  );
  return rowIndex === -1 ? nearestCity : getCity(table, rowIndex);
}

/** Returns the most populous cities of `timeZone`, at most `maxCount`. */
export function listLargestCities(table: CityTable, timeZone: string, maxCount: number): City[] {
  const timeZones = resolveTimeZones(table, timeZone);
  const isAreaInZone = table.areas.map((area) => timeZones.has(area.timeZone));
  const cities: City[] = [];
  table.areaIndexes.forEach((areaIndex, rowIndex) => {
    if (isAreaInZone[areaIndex] && cities.length < maxCount) {
      cities.push(getCity(table, rowIndex));
    }
  });
  return cities;
}
