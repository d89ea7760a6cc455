import { getLocalDate, type IsoDate } from '../time';
import type { Task } from './task';

export const TASK_GROUPS = ['overdue', 'today', 'upcoming', 'undated', 'done'] as const;

export type TaskGroup = (typeof TASK_GROUPS)[number];

export function getTaskGroup({ dueDate, isDone }: Task, today: IsoDate): TaskGroup {
  if (isDone) {
    return 'done';
  }
  if (dueDate === null) {
    return 'undated';
  }
  if (dueDate === today) {
    return 'today';
  }
  return dueDate < today ? 'overdue' : 'upcoming';
}

/** Orders by due date, then by creation. */
export function compareTasks(first: Task, second: Task): number {
  if (first.dueDate === second.dueDate) {
    return first.createdAt - second.createdAt;
  }
  return (first.dueDate ?? '') < (second.dueDate ?? '') ? -1 : 1;
}

/**
 * Returns the tasks due on `date`. Today also has the overdue ones, and keeps an overdue task that
 * was completed today, so that a mistaken tap can be undone.
 */
export function listTasksOn(
  tasks: readonly Task[],
  date: IsoDate,
  today: IsoDate,
  timeZone: string,
): Task[] {
  function isCarriedOver({ dueDate, isDone, updatedAt }: Task): boolean {
    const isPastDue = date === today && dueDate !== null && dueDate < today;
    return isPastDue && (!isDone || getLocalDate(new Date(updatedAt), timeZone) === today);
  }
  return tasks.filter((task) => task.dueDate === date || isCarriedOver(task)).sort(compareTasks);
}
