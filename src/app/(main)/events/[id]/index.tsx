export { EventDetailsScreen as default } from '../../../../features/events';
