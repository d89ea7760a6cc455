export function QiblaScreen(): null {
  return null;
}
export function QiblaTile(): null {
  return null;
}
export { type Compass, useCompass } from './use-compass';
export { useQibla } from './use-qibla';
