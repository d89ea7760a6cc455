export function FootballTile(): null {
  return null;
}
