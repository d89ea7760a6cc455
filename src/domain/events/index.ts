export * from './event';
export * from './event-schema';
export * from './expand-occurrences';
export * from './expansion-context';
export * from './occurrence';
export * from './search-events';
export * from './series-days';
