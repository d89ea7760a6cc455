import type { LocationService, PositionResult } from '../../src/services';

export class FakeLocation implements LocationService {
  /** A pending promise stands for a phone that is still searching. */
  result: PositionResult | Promise<PositionResult> = {
    status: 'found',
    position: { latitude: 24.7136, longitude: 46.6753 },
  };

  requestPosition = (): Promise<PositionResult> => Promise.resolve(this.result);

  getPosition = (): Promise<PositionResult> => Promise.resolve(this.result);
}
