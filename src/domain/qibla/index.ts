export * from './angles';
export * from './compass';
export * from './geomagnetic-field';
export * from './orientation';
export * from './qibla-direction';
export * from './sun-azimuth';
export type { Vector } from './vector';
