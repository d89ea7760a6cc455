export * from './event-times';
export * from './recurrence-text';
export * from './reminder-text';
export * from './conflict-text';
