import { magneticField } from 'magvar';

import type { Coordinates } from '../geography';

export interface GeomagneticField {
  /** From true north to magnetic north; east is positive. */
  declinationDegrees: number;
  /** From the horizontal; down is positive. */
  inclinationDegrees: number;
  intensityMicroteslas: number;
}

const NANOTESLAS_PER_MICROTESLA = 1000;

/** Returns the field at sea level by WMM2025. From 2030 on, the model is extrapolated. */
export function calculateGeomagneticField(position: Coordinates, instant: Date): GeomagneticField {
  const field = magneticField(position.latitude, position.longitude, 0, instant);
  return {
    declinationDegrees: field.declination,
    inclinationDegrees: field.inclination,
    intensityMicroteslas: field.f / NANOTESLAS_PER_MICROTESLA,
  };
}
