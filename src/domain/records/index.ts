export * from './record-schema';
export * from './merge-records';
