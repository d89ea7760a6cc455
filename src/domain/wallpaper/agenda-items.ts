/**
 * Returns the first events and tasks that fit in `rowCapacity` rows, of which a surplus takes one.
 * Each kind gets half of the rows, and those that the other kind leaves.
 */
export function selectAgendaItems<EventItem, TaskItem>(
  events: EventItem[],
  tasks: TaskItem[],
  rowCapacity: number,
): { events: EventItem[]; tasks: TaskItem[]; surplusCount: number } {
  const totalCount = events.length + tasks.length;
  const rowCount = totalCount <= rowCapacity ? totalCount : rowCapacity - 1;
  const taskCount = Math.min(
    tasks.length,
    Math.max(Math.floor(rowCount / 2), rowCount - events.length),
  );
  return {
    events: events.slice(0, rowCount - taskCount),
    tasks: tasks.slice(0, taskCount),
    surplusCount: totalCount - rowCount,
  };
}
