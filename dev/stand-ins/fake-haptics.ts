import type { HapticsService } from '../../src/services';

export class FakeHaptics implements HapticsService {
  readonly playedEffects: string[] = [];

  playSelection = (): void => {
    this.playedEffects.push('selection');
  };

  playSuccess = (): void => {
    this.playedEffects.push('success');
  };
}
