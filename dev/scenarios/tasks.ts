import { SAMPLE_TASKS } from './sample-tasks';
import type { Scenario, Scenarios } from './scenario';

const WITH_TASKS: Scenario = {
  seedStores: ({ organizer }) => organizer.saveChanges({ tasks: SAMPLE_TASKS }),
};

export const TASK_SCENARIOS: Scenarios = {
  'tasks-list': { ...WITH_TASKS, path: '/tasks' },
  'tasks-empty': { path: '/tasks' },
  'tasks-edit': { ...WITH_TASKS, path: '/tasks/edit?id=Renew passport' },
  'tasks-invalid': { path: '/tasks/edit', actions: [{ kind: 'press', testId: 'save-task' }] },
  'tasks-due-date': { path: '/tasks/edit', actions: [{ kind: 'press', testId: 'due-date' }] },
};
