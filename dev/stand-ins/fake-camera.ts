import type { CameraService } from '../../src/services';

export class FakeCamera implements CameraService {}
