import type { Coordinates } from '../domain/geography';

/** `disabled`: location is off for the whole phone. `unavailable`: no position before the timeout. */
export type PositionFailure = 'denied' | 'disabled' | 'unavailable';

export type PositionResult =
  { status: 'found'; position: Coordinates } | { status: PositionFailure };

/** Neither method rejects. */
export interface LocationService {
  /** Prompts for the permission if the system still allows it. */
  requestPosition: () => Promise<PositionResult>;
  /** Never prompts. */
  getPosition: () => Promise<PositionResult>;
}
