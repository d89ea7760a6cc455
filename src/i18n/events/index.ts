export * from './event-times';
