export function MoonCard(): null {
  return null;
}
export function MoonTile(): null {
  return null;
}
