export * from './iso-date';
export * from './time-zone';
export * from './units';
export * from './zoned-time';
