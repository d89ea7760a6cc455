export * from './calculate-prayer-day';
export { FALLBACK_LATITUDE } from './daylight';
export * from './methods';
export * from './night';
export * from './prayer-day';
export * from './prayer-period';
export * from './prayer-settings';
export * from './ramadan';
