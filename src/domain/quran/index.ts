export * from './khatma';
export * from './metadata';
