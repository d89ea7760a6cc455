export * from './conflict-text';
export * from './event-times';
export * from './recurrence-text';
export * from './reminder-text';
