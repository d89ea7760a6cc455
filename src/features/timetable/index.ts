export { TimetableLink } from './timetable-link';
export { TimetableScreen } from './timetable-screen';
export { TimetableTile } from './timetable-tile';
