import type { AudioService } from '../../src/services';

export class FakeAudio implements AudioService {}
