export function NextOccasionCard(): null {
  return null;
}
export function OccasionsTile(): null {
  return null;
}
