export * from './calendar-months';
export * from './calendar-system';
export * from './weeks';
