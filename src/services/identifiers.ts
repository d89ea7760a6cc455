export interface IdentifiersService {
  createUuid: () => string;
}
