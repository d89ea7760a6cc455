import { msg, plural } from '@lingui/core/macro';

import {
  expandOccurrences,
  getWallDate,
  getWallMinuteOfDay,
  type Occurrence,
} from '../../domain/events';
import { compareTasks, type Task } from '../../domain/tasks';
import { addDays, DAYS_PER_WEEK, type IsoDate } from '../../domain/time';
import { type Agenda, type AgendaRow, selectAgendaItems } from '../../domain/wallpaper';
import { describeOccurrenceTime } from '../../i18n/events';
import type { WallpaperInputs } from './wallpaper-inputs';

/** The agenda covers one week, in which the name of a weekday is unambiguous. */
function getLastAgendaDate(date: IsoDate): IsoDate {
  return addDays(date, DAYS_PER_WEEK - 1);
}

function describeStart(
  occurrence: Occurrence,
  date: IsoDate,
  { config, formatter, i18n }: WallpaperInputs,
): string {
  const startDate = getWallDate(occurrence.startWallMinute);
  const startTime = formatter.formatMinuteOfDay(getWallMinuteOfDay(occurrence.startWallMinute));
  const isAllDay = occurrence.event.time.kind === 'allDay';
  if (startDate > date) {
    const dayName = formatter.getDayName(startDate, date);
    return isAllDay ? dayName : formatter.joinDetails([dayName, startTime]);
  }
  if (isAllDay) {
    return i18n.t(msg`All day`);
  }
  const calendar = config.dominantCalendar;
  return startDate === date
    ? startTime
    : describeOccurrenceTime(i18n, formatter, occurrence, { calendar, date });
}

function describeDueDate(
  { dueDate }: Task,
  date: IsoDate,
  { config, formatter, i18n }: WallpaperInputs,
): string {
  if (dueDate === null) {
    return '';
  }
  if (dueDate < date) {
    return i18n.t(msg`Overdue`);
  }
  return dueDate <= getLastAgendaDate(date)
    ? formatter.getDayName(dueDate, date)
    : formatter.formatDate(dueDate, config.dominantCalendar);
}

/** Returns the open tasks by due date, and then those without one. */
function listOpenTasks(tasks: readonly Task[]): Task[] {
  const openTasks = tasks.filter(({ isDone }) => !isDone).sort(compareTasks);
  return [
    ...openTasks.filter(({ dueDate }) => dueDate !== null),
    ...openTasks.filter(({ dueDate }) => dueDate === null),
  ];
}

export function composeAgenda(
  date: IsoDate,
  rowCapacity: number,
  inputs: WallpaperInputs,
): Agenda | null {
  const { config, expansionContext, formatter, i18n } = inputs;
  const { events, tasks, surplusCount } = selectAgendaItems(
    config.elements.includes('events')
      ? expandOccurrences(inputs.events, date, getLastAgendaDate(date), expansionContext)
      : [],
    config.elements.includes('tasks') ? listOpenTasks(inputs.tasks) : [],
    rowCapacity,
  );
  const rows = [
    ...events.map((occurrence): AgendaRow => ({
      kind: 'event',
      title: occurrence.event.title,
      detail: describeStart(occurrence, date, inputs),
    })),
    ...tasks.map((task): AgendaRow => ({
      kind: 'task',
      title: task.title,
      detail: describeDueDate(task, date, inputs),
    })),
  ];
  if (rows.length === 0) {
    return null;
  }
  const countText = formatter.formatNumber(surplusCount);
  const surplusMessage = msg`${plural(surplusCount, { other: `+${countText} more` })}`;
  return { rows, surplusText: surplusCount === 0 ? null : i18n.t(surplusMessage) };
}
