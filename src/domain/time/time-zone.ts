import moment, { type MomentZone } from 'moment-timezone';

// Offsets come from bundled IANA data: Hermes's Intl reads the phone's rules, which can be outdated.

// The library normalizes the identifier at each look-up, which costs more than finding an offset.
const zoneCache = new Map<string, MomentZone | null>();

function findZone(timeZone: string): MomentZone | null {
  let zone = zoneCache.get(timeZone);
  if (zone === undefined) {
    zone = moment.tz.zone(timeZone);
    zoneCache.set(timeZone, zone);
  }
  return zone;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return findZone(timeZone) !== null;
}

/** Returns the minutes by which `timeZone` is ahead of UTC at `epochMs`. */
export function getUtcOffsetMinutes(epochMs: number, timeZone: string): number {
  const zone = findZone(timeZone);
  if (zone === null) {
    throw new RangeError(`timeZone must be an IANA identifier, received "${timeZone}"`);
  }
  // moment-timezone uses the POSIX sign. Subtracting from 0 avoids returning -0.
  return 0 - zone.utcOffset(epochMs);
}

/** Returns whether two identifiers have the same transitions, as `Asia/Calcutta` and `Asia/Kolkata` do. */
export function areTimeZonesEquivalent(firstTimeZone: string, secondTimeZone: string): boolean {
  const firstZone = findZone(firstTimeZone);
  // A linked zone shares its target's arrays.
  return firstZone !== null && firstZone.untils === findZone(secondTimeZone)?.untils;
}
