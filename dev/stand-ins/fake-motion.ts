import type { MotionService } from '../../src/services';

export class FakeMotion implements MotionService {}
