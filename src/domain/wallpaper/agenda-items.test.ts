import { createRange } from '../math';
import { selectAgendaItems } from './agenda-items';

it.each([
  { title: 'keeps everything that exactly fits', given: [3, 2], expected: [3, 2, 0] },
  { title: 'gives a row to the surplus', given: [3, 3], expected: [2, 2, 2] },
  { title: 'gives events the rows that tasks leave', given: [20, 1], expected: [3, 1, 17] },
  { title: 'gives tasks the rows that events leave', given: [0, 9], expected: [0, 4, 5] },
])('$title', ({ given: [eventCount, taskCount], expected }) => {
  const { events, tasks, surplusCount } = selectAgendaItems(
    createRange(eventCount),
    createRange(taskCount),
    5,
  );

  expect([events.length, tasks.length, surplusCount]).toEqual(expected);
});
