import type { Clock } from '../../src/services';

export class FakeClock implements Clock {
  /** Null: the real time. */
  fixedInstant: Date | null = null;

  getNow = (): Date => this.fixedInstant ?? new Date();
}
