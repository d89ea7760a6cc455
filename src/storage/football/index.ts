export * from './football-stores';
export * from './refresh-cache';
