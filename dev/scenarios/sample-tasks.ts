import type { Task } from '../../src/domain/tasks';

const CREATION_EPOCH_MS = Date.parse('2027-01-01T00:00:00Z');

/** By default: open, and due on the scenarios' date, 2027-01-18. */
export function buildTask(title: string, overrides: Partial<Task> = {}): Task {
  return {
    id: title,
    title,
    dueDate: '2027-01-18',
    isDone: false,
    createdAt: CREATION_EPOCH_MS,
    updatedAt: CREATION_EPOCH_MS,
    ...overrides,
  };
}

export const SAMPLE_TASKS = [
  buildTask('Renew passport'),
  buildTask('Call the clinic', { dueDate: '2027-01-14' }),
  buildTask('Work out this year’s zakat', { dueDate: '2027-02-07' }),
  buildTask('Buy a gift for Yusuf', { dueDate: null }),
  buildTask('Book the train to Mecca', { dueDate: '2027-01-12', isDone: true }),
];
