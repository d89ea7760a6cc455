export * from './occasion-reminders';
export * from './occasions';
