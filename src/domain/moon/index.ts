export * from './lunation';
export * from './moon-appearance';
export * from './moon-phase';
