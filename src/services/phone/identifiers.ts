import type { IdentifiersService } from '../identifiers';

export function createPhoneIdentifiers(): IdentifiersService {
  return {};
}
