import type { DatabaseService } from '../database';

export function createPhoneDatabase(): DatabaseService {
  return {};
}
