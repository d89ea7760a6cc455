export { CalendarFileError, type CalendarFileProblem, type SkipReason } from './errors';
export * from './export/export-events';
export * from './export/export-timetable';
export { CALENDAR_MIME_TYPE } from './export/write-calendar';
export type { AddedEntry, ImportChange, ImportEntry } from './import/import-plan';
export * from './import/plan-import';
export { MAX_EVENT_COUNT } from './parse/split-components';
