export type * from './clock';
export type * from './device';
export type * from './haptics';
export type * from './key-value-store';
export type * from './location';
export type * from './logger';
export type * from './notifications';
export type * from './services';
export * from './services-context';
