export * from './digits';
export * from './language';
export * from './search-text';
