import { createRange } from '../math';
import { calculatePrayerDay, type PrayerLocation, type PrayerSettings } from '../prayer';
import {
  addDays,
  convertToEpochDay,
  convertToInstant,
  getLocalDate,
  type IsoDate,
  MS_PER_DAY,
} from '../time';
import type { AlertSettings } from './alert-settings';
import type { NotificationContent } from './notification-request';
import { listPrayerNotifications, type PrayerNotification } from './prayer-notifications';
import { planRenewalNotice, type RenewalNotice } from './renewal-notice';

// iOS keeps at most 64 pending requests. Android throws above 500 alarms.
export const NOTIFICATION_CAPACITY = { ios: 64, android: 400 };

const HORIZON_DAYS = 60;
export const PRIORITY_DAYS = 7;
// From yesterday, whose Isha can be after midnight, to a whole day beyond the horizon.
const CALCULATED_DAY_COUNT = HORIZON_DAYS + 4;

/** In descending order. */
const PRIORITIES = ['alert', 'reminder', 'preAlert', 'later'] as const;

export interface ReminderNotification {
  kind: 'reminder';
  id: string;
  instant: Date;
  channel: 'reminder';
  /** Shared by the reminders of one event. */
  sourceId: string;
  getContent: () => NotificationContent;
}

type Candidate = PrayerNotification | ReminderNotification;

export type PlannedNotification = Candidate | RenewalNotice;

export interface PlanInput {
  now: Date;
  location: PrayerLocation;
  prayerSettings: PrayerSettings;
  alertSettings: AlertSettings;
  reminders: ReminderNotification[];
  /** The maximum number of notifications, the renewal notice included. */
  capacity: number;
}

export interface NotificationPlan {
  /** Soonest first. */
  notifications: PlannedNotification[];
  /** The last date with all its prayer alerts planned. Null if every prayer alert is off. */
  lastCompleteDate: IsoDate | null;
}

/** Returns the end of the last day that is planned. */
export function getHorizon(now: Date, timeZone: string): Date {
  const today = convertToEpochDay(getLocalDate(now, timeZone));
  return convertToInstant(today + HORIZON_DAYS + 1, 0, timeZone);
}

function compareInstants(first: PlannedNotification, second: PlannedNotification): number {
  return first.instant.getTime() - second.instant.getTime();
}

/** Returns every notification after `now`, soonest first. */
function listCandidates(input: PlanInput): Candidate[] {
  const { now, location, prayerSettings, alertSettings, reminders } = input;
  const today = getLocalDate(now, location.timeZone);
  const prayerNotifications = createRange(CALCULATED_DAY_COUNT).flatMap((dayIndex) => {
    const day = calculatePrayerDay(addDays(today, dayIndex - 1), location, prayerSettings);
    return listPrayerNotifications(day, alertSettings);
  });
  return [...prayerNotifications, ...reminders]
    .filter(({ instant }) => instant.getTime() > now.getTime())
    .sort(compareInstants);
}

/** Returns the first reminder of each event in `candidates`. */
function findNextReminders(candidates: Candidate[]): Set<Candidate> {
  const reminderBySourceId = new Map<string, Candidate>();
  for (const candidate of candidates) {
    if (candidate.kind === 'reminder' && !reminderBySourceId.has(candidate.sourceId)) {
      reminderBySourceId.set(candidate.sourceId, candidate);
    }
  }
  return new Set(reminderBySourceId.values());
}

/** Orders `candidates` by priority. Beyond the horizon, only an event's next reminder remains. */
function rankCandidates(candidates: Candidate[], now: Date, horizon: Date): Candidate[] {
  const nextReminders = findNextReminders(candidates);

  function getPriority(candidate: Candidate): (typeof PRIORITIES)[number] | null {
    const daysAhead = (candidate.instant.getTime() - now.getTime()) / MS_PER_DAY;
    if (daysAhead <= PRIORITY_DAYS || nextReminders.has(candidate)) {
      return candidate.kind;
    }
    return candidate.instant.getTime() <= horizon.getTime() ? 'later' : null;
  }

  const priorities = candidates.map(getPriority);
  return PRIORITIES.flatMap((priority) =>
    candidates.filter((_, index) => priorities[index] === priority),
  );
}

/** Chooses the notifications that the system should hold at `input.now`. */
export function planNotifications(input: PlanInput): NotificationPlan {
  const { now, location, capacity } = input;
  const candidates = listCandidates(input);
  const horizon = getHorizon(now, location.timeZone);
  const selected = new Set(rankCandidates(candidates, now, horizon).slice(0, capacity - 1));
  const omitted = candidates.filter((candidate) => !selected.has(candidate));

  const notice = omitted[0] && planRenewalNotice(omitted[0].instant, now, location.timeZone);
  const firstOmittedAlert = omitted.find(
    (candidate): candidate is PrayerNotification => candidate.kind === 'alert',
  );
  return {
    notifications: [...selected, ...(notice ? [notice] : [])].sort(compareInstants),
    lastCompleteDate: firstOmittedAlert ? addDays(firstOmittedAlert.time.day.date, -1) : null,
  };
}
