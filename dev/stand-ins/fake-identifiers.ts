import type { IdentifiersService } from '../../src/services';

export class FakeIdentifiers implements IdentifiersService {}
