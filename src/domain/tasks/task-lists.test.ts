import { buildTask } from '../../../dev/scenarios/sample-tasks';
import { listTasksOn } from '.';

const TODAY = '2027-01-18';
const OVERDUE = { dueDate: '2027-01-14' };

it.each([
  ['an overdue task today', OVERDUE, TODAY, 1],
  ['an overdue task on its due date', OVERDUE, '2027-01-14', 1],
  ['no overdue task tomorrow', OVERDUE, '2027-01-19', 0],
  ['no task that was completed earlier', { ...OVERDUE, isDone: true }, TODAY, 0],
  [
    'an overdue task that was completed today',
    { ...OVERDUE, isDone: true, updatedAt: Date.parse('2027-01-17T22:00Z') },
    TODAY,
    1,
  ],
  ['no task without a due date', { dueDate: null }, TODAY, 0],
])('lists %s', (_, overrides, date, expectedCount) => {
  expect(listTasksOn([buildTask('Task', overrides)], date, TODAY, 'Asia/Riyadh')).toHaveLength(
    expectedCount,
  );
});
