export { BackupRow } from './backup-row';
export { BackupScreen } from './backup-screen';
export { ExportEventButton } from './export/export-event-button';
export { ExportTimetableButton } from './export/export-timetable-button';
export { ImportScreen } from './import/import-screen';
export { RestoreScreen } from './restore/restore-screen';
