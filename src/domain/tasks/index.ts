export * from './task';
export * from './task-lists';
