export { CompassInstruction } from './compass-instruction';
export { NearKaabaView } from './near-kaaba-view';
export { QiblaScreen } from './qibla-screen';
export { QiblaTile } from './qibla-tile';
export { type Compass, useCompass } from './use-compass';
export { useQibla } from './use-qibla';
