declare module 'magvar' {
  /** The angles are in degrees, and `f` is the total intensity in nanoteslas. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    instant: Date,
  ): { declination: number; inclination: number; f: number };
}
