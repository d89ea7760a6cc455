import type { IdentifiersService } from '../../src/services';

export class FakeIdentifiers implements IdentifiersService {
  private createdCount = 0;

  createUuid = (): string => {
    this.createdCount += 1;
    return `00000000-0000-4000-8000-${String(this.createdCount).padStart(12, '0')}`;
  };
}
