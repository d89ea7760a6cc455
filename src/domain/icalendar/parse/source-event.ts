import { DAYS_PER_WEEK, MINUTES_PER_DAY, SECONDS_PER_MINUTE } from '../../time';
import { SkippedEventError } from '../errors';
import { findProperty, getText, type JcalComponent, listProperties } from '../jcal';
import { parseComponent, parseDuration } from './call-parser';
import { readAlarms, type SourceAlarm } from './source-alarms';
import { readNotes } from './source-notes';
import { parseRule, parseRuleCalendar, type SourceRule } from './source-rule';
import { addSeconds, readTimes, type SourceTime } from './source-time';
import type { SourceZone, ZoneResolver } from './source-zone';

/** A VEVENT as the file states it. */
export interface SourceEvent {
  /** Empty if the file omits it. */
  uid: string;
  sequence: number;
  lastModifiedMs: number | null;
  title: string;
  /** DESCRIPTION, LOCATION and URL, as paragraphs. */
  notes: string;
  isCanceled: boolean;
  start: SourceTime;
  /** Exclusive. */
  end: SourceTime;
  rule: SourceRule | null;
  addedTimes: SourceTime[];
  excludedTimes: SourceTime[];
  /** In an override: the original start of the occurrence that it replaces. */
  recurrenceId: SourceTime | null;
  /** RANGE=THISANDFUTURE. */
  overridesFuture: boolean;
  alarms: SourceAlarm[];
}

const SECONDS_PER_DAY = MINUTES_PER_DAY * SECONDS_PER_MINUTE;
const RSCALE_PATTERN = /\nRRULE.*RSCALE=([\w-]+);/i;

/** The days of a DURATION are calendar days, and the remainder is elapsed time. */
function addDuration(start: SourceTime, durationValue: unknown): SourceTime {
  if (durationValue === undefined) {
    return start;
  }
  const duration = parseDuration(durationValue);
  if (start.kind === 'date') {
    const dayCount = Math.ceil(duration.toSeconds() / SECONDS_PER_DAY);
    return { ...start, epochDay: start.epochDay + dayCount };
  }
  const dayCount = duration.weeks * DAYS_PER_WEEK + duration.days;
  return addSeconds(
    { ...start, epochDay: start.epochDay + dayCount },
    duration.toSeconds() - dayCount * SECONDS_PER_DAY,
  );
}

function readRule(event: JcalComponent, start: SourceTime): SourceRule | null {
  const [rule, secondRule] = listProperties(event, 'rrule');
  if (secondRule !== undefined || findProperty(event, 'exrule') !== undefined) {
    throw new SkippedEventError('unsupportedRule', 'VEVENT must have one RRULE and no EXRULE');
  }
  return rule === undefined ? null : parseRule(rule[3], start);
}

/** Outlook can write an all-day event as two local midnights and this flag. */
function applyAllDayFlag(event: JcalComponent, time: SourceTime): SourceTime {
  const isMidnight = time.kind === 'local' && time.minuteOfDay === 0;
  return isMidnight && getText(event, 'x-microsoft-cdo-alldayevent') === 'TRUE'
    ? { ...time, kind: 'date' }
    : time;
}

/** Parses the text of one component. Throws `SkippedEventError` unless it is a valid VEVENT. */
export function parseSourceEvent(
  text: string,
  floatingZone: SourceZone,
  resolveZone: ZoneResolver,
): SourceEvent {
  // Checked first, since ical.js rejects the 13th month of other calendars as malformed.
  parseRuleCalendar(RSCALE_PATTERN.exec(text)?.[1]);
  const event = parseComponent(text);
  if (event[0] !== 'vevent') {
    throw new SkippedEventError('notEvent', `component must be a VEVENT, received "${event[0]}"`);
  }
  const listTimes = (name: string, zone: SourceZone): SourceTime[] =>
    listProperties(event, name).flatMap((property) => readTimes(property, zone, resolveZone));

  const [statedStart] = listTimes('dtstart', floatingZone);
  const localZone = statedStart?.kind === 'local' ? statedStart.zone : floatingZone;
  const [recurrenceId] = listTimes('recurrence-id', localZone);
  const start = statedStart ?? recurrenceId;
  if (start === undefined) {
    throw new SkippedEventError('malformed', 'VEVENT must have a DTSTART');
  }
  const end =
    listTimes('dtend', start.zone)[0] ?? addDuration(start, findProperty(event, 'duration')?.[3]);
  return {
    uid: getText(event, 'uid').trim(),
    sequence: Number(findProperty(event, 'sequence')?.[3] ?? 0),
    lastModifiedMs: Date.parse(getText(event, 'last-modified')) || null,
    title: getText(event, 'summary').trim(),
    notes: readNotes(event),
    isCanceled: getText(event, 'status').trim().toUpperCase() === 'CANCELLED',
    start: applyAllDayFlag(event, start),
    end: applyAllDayFlag(event, end),
    rule: readRule(event, start),
    addedTimes: listTimes('rdate', start.zone),
    excludedTimes: listTimes('exdate', start.zone),
    recurrenceId: recurrenceId ?? null,
    overridesFuture: findProperty(event, 'recurrence-id')?.[1].range !== undefined,
    alarms: readAlarms(event, start, end),
  };
}
