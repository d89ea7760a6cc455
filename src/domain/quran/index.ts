export * from './khatma';
export * from './metadata';
export * from './page';
export * from './search';
export * from './search-alphabet';
export * from './search-metadata';
export * from './search-text';
export * from './text';
