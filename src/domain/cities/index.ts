export * from './city-table';
export * from './nearest-city';
export * from './saved-location';
export * from './search-cities';
export * from './search-index';
