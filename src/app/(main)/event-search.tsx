export { EventSearchScreen as default } from '../../features/calendar';
