export * from './date-row';
export * from './discard-sheet';
export * from './occurrence-row';
export * from './organizer-error';
export * from './use-sheet-state';
