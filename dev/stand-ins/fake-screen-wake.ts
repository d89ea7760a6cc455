import type { ScreenWakeService } from '../../src/services';

export class FakeScreenWake implements ScreenWakeService {}
