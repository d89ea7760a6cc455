import fc from 'fast-check';

import { OSLO, RIYADH, TORONTO } from '../../../dev/scenarios/locations';
import { getErrorMinutes } from '../../../test/support/local-time';
import { getDefaultPrayerSettings } from '../prayer';
import { getLocalDate } from '../time';
import { ALERT_PRAYERS, DEFAULT_PRAYER_ALERT } from './alert-settings';
import { NOTIFICATION_CAPACITY, planNotifications } from './plan-notifications';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
// Between Dhuhr and Asr in Riyadh, so three alerts remain on this date.
const NOW = new Date('2027-01-18T13:42:00+03:00');

function createPlan({ alert = {}, usesAlarmVolume = false, location = RIYADH, ...input } = {}) {
  const prayerAlert = { ...DEFAULT_PRAYER_ALERT, ...alert };
  return planNotifications({
    now: NOW,
    location,
    prayerSettings: getDefaultPrayerSettings(location.countryCode),
    alertSettings: {
      prayers: Object.fromEntries(ALERT_PRAYERS.map((prayer) => [prayer, prayerAlert])),
      usesAlarmVolume,
    },
    reminders: [],
    capacity: NOTIFICATION_CAPACITY.ios,
    ...input,
  });
}

function buildReminder(id, sourceId, delayMs) {
  const instant = new Date(NOW.getTime() + delayMs);
  return { kind: 'reminder', id, sourceId, instant, channel: 'reminder' };
}

/** Returns `count` reminders of one event, a minute apart. */
function buildSeries(count, firstDelayMs) {
  return Array.from({ length: count }, (_, index) =>
    buildReminder(`series-${index}`, 'series', firstDelayMs + index * MINUTE_MS),
  );
}

function findById({ notifications }, id) {
  return notifications.find((notification) => notification.id === id);
}

function countByKind({ notifications }) {
  return notifications.reduce(
    (counts, { kind }) => ({ ...counts, [kind]: (counts[kind] ?? 0) + 1 }),
    {},
  );
}

describe('prayer alerts', () => {
  it('starts with the next prayer', () => {
    expect(createPlan().notifications[0].id).toBe('alert:2027-01-18:asr');
  });

  it('has no alert for sunrise', () => {
    expect(findById(createPlan(), 'alert:2027-01-19:sunrise')).toBeUndefined();
  });

  it.each([
    ['sound', false, 'adhan'],
    ['sound', true, 'adhanAlarm'],
    ['vibration', true, 'vibration'],
    ['silent', false, 'silent'],
  ])('puts mode %s with alarm volume %s on channel %s', (mode, usesAlarmVolume, expected) => {
    const plan = createPlan({ alert: { mode }, usesAlarmVolume });

    expect(plan.notifications[0].channel).toBe(expected);
  });

  it('plans nothing, pre-alerts included, while every prayer is off', () => {
    expect(createPlan({ alert: { mode: 'off', preAlertMinutes: 10 } })).toEqual({
      notifications: [],
      lastCompleteDate: null,
    });
  });

  it('moves the alert by the offset and keeps the prayer’s time', () => {
    const plan = createPlan({ alert: { offsetMinutes: -10 } });

    expect(findById(plan, 'alert:2027-01-18:maghrib')).toMatchObject({
      instant: new Date('2027-01-18T17:18:00+03:00'),
      time: { instant: new Date('2027-01-18T17:28:00+03:00') },
    });
  });

  it('measures the pre-alert from the moved alert', () => {
    const plan = createPlan({ alert: { offsetMinutes: -10, preAlertMinutes: 15 } });

    expect(findById(plan, 'preAlert:2027-01-18:maghrib').instant).toEqual(
      new Date('2027-01-18T17:03:00+03:00'),
    );
  });

  it('omits an alert that is due at this instant', () => {
    const plan = createPlan({ now: new Date('2027-01-18T17:28:00+03:00') });

    expect(plan.notifications[0].id).toBe('alert:2027-01-18:isha');
  });

  it('keeps a delayed alert whose prayer has begun', () => {
    const now = new Date('2027-01-18T17:30:00+03:00');

    const plan = createPlan({ now, alert: { offsetMinutes: 10 } });

    expect(plan.notifications[0].id).toBe('alert:2027-01-18:maghrib');
  });

  it('keeps yesterday’s Isha when it falls after midnight', () => {
    const plan = createPlan({ location: OSLO, now: new Date('2027-06-22T00:01:00+02:00') });

    const [{ id, instant }] = plan.notifications;
    expect(id).toBe('alert:2027-06-21:isha');
    expect(getLocalDate(instant, OSLO.timeZone)).toBe('2027-06-22');
  });

  // Solar noon is 12:00, plus 17.5 minutes of longitude, plus 9 minutes of the equation of time.
  it.each([
    ['2027-03-13', '12:27'],
    ['2027-03-14', '13:27'],
  ])('follows daylight saving time: Dhuhr in Toronto on %s is near %s', (date, expectedTime) => {
    const plan = createPlan({ location: TORONTO, now: new Date('2027-03-10T09:00:00-05:00') });

    const { instant } = findById(plan, `alert:${date}:dhuhr`);
    expect(getErrorMinutes(instant, TORONTO.timeZone, expectedTime)).toBeLessThanOrEqual(2);
  });
});

describe('capacity', () => {
  it.each([
    ['ios', 12, '2027-01-30'],
    ['android', 60, '2027-03-19'],
  ])('on %s reaches %i whole days after today', (platform, _dayCount, expectedDate) => {
    const plan = createPlan({ capacity: NOTIFICATION_CAPACITY[platform] });

    expect(plan.lastCompleteDate).toBe(expectedDate);
    expect(plan.notifications.at(-1).id).toBe(`alert:${expectedDate}:isha`);
  });

  it('prefers a week of prayer alerts to reminders', () => {
    const plan = createPlan({ reminders: buildSeries(100, DAY_MS) });

    expect(countByKind(plan)).toEqual({ alert: 35, reminder: 28, notice: 1 });
  });

  it('prefers the week’s reminders to pre-alerts', () => {
    const reminders = buildSeries(20, 6 * DAY_MS);

    const plan = createPlan({ alert: { preAlertMinutes: 10 }, reminders });

    expect(countByKind(plan)).toEqual({ alert: 35, reminder: 20, preAlert: 8, notice: 1 });
  });

  it('prefers the week’s pre-alerts to later alerts', () => {
    const plan = createPlan({ alert: { preAlertMinutes: 10 } });

    expect(countByKind(plan)).toEqual({ alert: 35, preAlert: 28, notice: 1 });
  });

  it('prefers an event’s next reminder, however distant, to pre-alerts', () => {
    const reminders = [buildReminder('anniversary', 'wedding', 300 * DAY_MS)];

    const plan = createPlan({ alert: { preAlertMinutes: 10 }, reminders });

    expect(plan.notifications.at(-1).id).toBe('anniversary');
  });

  it('fills the rest soonest first, whatever the kind', () => {
    const reminders = [20, 8, 10].map((day) => buildReminder(`day-${day}`, 'class', day * DAY_MS));

    const { notifications } = createPlan({ reminders });

    expect(notifications.filter(({ kind }) => kind === 'reminder').map(({ id }) => id)).toEqual([
      'day-8',
      'day-10',
    ]);
  });

  it('omits a reminder in the past', () => {
    const plan = createPlan({ reminders: [buildReminder('past', 'visit', -MINUTE_MS)] });

    expect(findById(plan, 'past')).toBeUndefined();
  });

  it('fills the 64 slots of iOS with distinct ids at any instant and offset', () => {
    const instants = fc.date({ min: NOW, max: new Date('2028-01-18'), noInvalidDate: true });
    fc.assert(
      fc.property(instants, fc.integer({ min: -30, max: 30 }), (now, offsetMinutes) => {
        const alert = { offsetMinutes, preAlertMinutes: 60 };
        const { notifications } = createPlan({ location: OSLO, now, alert });

        expect(new Set(notifications.map(({ id }) => id)).size).toBe(64);
      }),
    );
  });
});

describe('renewal notice', () => {
  it('comes on the morning before the first omitted alert', () => {
    expect(findById(createPlan(), 'notice').instant).toEqual(new Date('2027-01-30T09:00:00+03:00'));
  });

  it('comes a minute before an omitted reminder of today', () => {
    // The 29th reminder, at 14:11, is the first that does not fit.
    const plan = createPlan({ reminders: buildSeries(40, MINUTE_MS) });

    expect(findById(plan, 'notice').instant).toEqual(new Date('2027-01-18T14:10:00+03:00'));
  });
});
