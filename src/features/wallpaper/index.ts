export function StudioCard(): null {
  return null;
}
