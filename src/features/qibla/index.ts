export function QiblaScreen(): null {
  return null;
}
export function QiblaTile(): null {
  return null;
}
