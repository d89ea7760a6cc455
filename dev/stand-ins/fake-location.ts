import type { LocationService, PositionResult, PrecisePositionResult } from '../../src/services';

export class FakeLocation implements LocationService {
  /** A pending promise stands for a phone that is still searching. */
  result: PositionResult | Promise<PositionResult> = {
    status: 'found',
    position: { latitude: 24.7136, longitude: 46.6753 },
  };
  accuracyMeters = 10;

  requestPosition = (): Promise<PositionResult> => Promise.resolve(this.result);

  getPosition = (): Promise<PositionResult> => Promise.resolve(this.result);

  getPrecisePosition = async (options: { mayPrompt: boolean }): Promise<PrecisePositionResult> => {
    const result = await (options.mayPrompt ? this.requestPosition() : this.getPosition());
    return result.status === 'found' ? { ...result, accuracyMeters: this.accuracyMeters } : result;
  };
}
