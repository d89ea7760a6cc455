import { calculateDistanceKm, type Coordinates } from '../geography';
import type { PrayerLocation } from '../prayer';
import type { LocalizedName } from '../text';
import { isKnownTimeZone } from '../time';
import type { City, CityTable } from './city-table';
import { findNearestCity } from './nearest-city';

export const LOCATION_MODES = ['automatic', 'manual'] as const;

/** The location that prayer times are calculated for. */
export interface SavedLocation extends PrayerLocation {
  mode: (typeof LOCATION_MODES)[number];
  name: LocalizedName;
  countryCode: string;
}

const RECALCULATION_DISTANCE_KM = 5;

export function createManualLocation(city: City): SavedLocation {
  const { name, countryCode, latitude, longitude, elevationMeters, timeZone } = city;
  return { mode: 'manual', name, countryCode, latitude, longitude, elevationMeters, timeZone };
}

/** Takes the name, country and elevation from the nearest city; a geocoder would use the network. */
export function createAutomaticLocation(
  table: CityTable,
  { latitude, longitude }: Coordinates,
  phoneTimeZone: string,
): SavedLocation {
  const city = findNearestCity(table, { latitude, longitude }, phoneTimeZone);
  const timeZone = isKnownTimeZone(phoneTimeZone) ? phoneTimeZone : city.timeZone;
  return { ...createManualLocation(city), mode: 'automatic', latitude, longitude, timeZone };
}

/** Returns whether the phone has moved more than 5 km from `location`, or changed its zone. */
export function isLocationOutdated(
  location: SavedLocation,
  position: Coordinates,
  phoneTimeZone: string,
): boolean {
  return (
    calculateDistanceKm(location, position) > RECALCULATION_DISTANCE_KM ||
    (isKnownTimeZone(phoneTimeZone) && phoneTimeZone !== location.timeZone)
  );
}
