export function CalendarScreen(): null {
  return null;
}
export function TodayAgenda(): null {
  return null;
}
