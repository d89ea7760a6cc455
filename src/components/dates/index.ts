export * from './calendar-switch';
export * from './date-picker';
export * from './date-row';
export * from './dual-date';
export * from './month-grid';
export * from './month-picker';
export * from './picker-header';
export * from './use-first-weekday';
