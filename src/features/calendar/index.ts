export { CalendarScreen } from './calendar-screen';
export { EventSearchScreen } from './event-search-screen';
export { TodayAgenda } from './today-agenda';
