export * from './occurrence-row';
export * from './organizer-error';
