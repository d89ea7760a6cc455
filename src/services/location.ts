import type { Coordinates } from '../domain/geography';

/** `disabled`: location is off for the whole phone. `unavailable`: no position before the timeout. */
export type PositionFailure = 'denied' | 'disabled' | 'unavailable';

export type PositionResult =
  { status: 'found'; position: Coordinates } | { status: PositionFailure };

/** `accuracyMeters` is the radius of uncertainty; it is infinite if the phone reports none. */
export type PrecisePositionResult =
  { status: 'found'; position: Coordinates; accuracyMeters: number } | { status: PositionFailure };

/** No method rejects. */
export interface LocationService {
  /** Prompts for the permission if the system still allows it. */
  requestPosition: () => Promise<PositionResult>;
  /** Never prompts. */
  getPosition: () => Promise<PositionResult>;
  /** Takes a new high-accuracy position, and never falls back to the last known one. */
  getPrecisePosition: (options: { mayPrompt: boolean }) => Promise<PrecisePositionResult>;
}
