import { randomUUID } from 'expo-crypto';

import type { IdentifiersService } from '../identifiers';

export function createPhoneIdentifiers(): IdentifiersService {
  return { createUuid: () => randomUUID() };
}
