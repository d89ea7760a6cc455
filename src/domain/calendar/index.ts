export * from './calendar-system';
