export * from './clock-time';
export * from './mosque-paths';
export * from './prayer-icons';
export * from './sky';
export * from './tabular-calendar-note';
export * from './times-preview';
export * from './use-now';
export * from './use-open-link';
