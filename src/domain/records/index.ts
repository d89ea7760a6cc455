export * from './merge-records';
export * from './record-schema';
