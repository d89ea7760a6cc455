export function TasksTile(): null {
  return null;
}
