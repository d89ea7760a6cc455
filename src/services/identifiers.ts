export type IdentifiersService = object;
