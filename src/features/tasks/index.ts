export { TaskEditorScreen } from './task-editor-screen';
export { TaskRow } from './task-row';
export { TasksScreen } from './tasks-screen';
export { TasksTile } from './tasks-tile';
