export * from './occurrence-row';
export * from './organizer-error';
export * from './organizer-gate';
