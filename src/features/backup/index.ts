export function BackupRow(): null {
  return null;
}
export function ExportEventButton(props: { eventId: string }): null {
  return null;
}
export function ExportTimetableButton(props: { dates: string[] }): null {
  return null;
}
