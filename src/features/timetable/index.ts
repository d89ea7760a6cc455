export function TimetableTile(): null {
  return null;
}
