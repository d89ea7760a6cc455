export { EventDetailsScreen } from './details/event-details-screen';
export { EditEventScreen } from './editor/edit-event-screen';
export { NewEventScreen } from './editor/new-event-screen';
