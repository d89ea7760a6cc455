import type { DatabaseService } from '../../src/services';

export class FakeDatabase implements DatabaseService {}
