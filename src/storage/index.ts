export * from './bundled-data';
export * from './device-store';
export * from './settings-schema';
export * from './settings-store';
export * from './store-hooks';
export * from './stores';
