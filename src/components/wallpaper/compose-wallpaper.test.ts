import { OSLO } from '../../../dev/scenarios/locations';
import { buildEvent, FAMILY_VISIT, UMRAH_TRIP } from '../../../dev/scenarios/sample-events';
import { buildTask } from '../../../dev/scenarios/sample-tasks';
import { LONG_EVENTS } from '../../../dev/scenarios/wallpaper';
import { composeScenarioWallpaper } from '../../../test/support/wallpaper';

function composeContent(options) {
  return composeScenarioWallpaper(options).content;
}

function findColumn({ prayerTable }, name) {
  return prayerTable.columns.find((column) => column.name === name);
}

describe('dates', () => {
  it.each([
    ['hijri', { title: '10 Sha’ban 1448', subtitle: 'Monday, 18 January 2027' }],
    ['gregorian', { title: '18 January 2027', subtitle: 'Monday, 10 Sha’ban 1448' }],
  ])('puts the %s date first if it is dominant', (dominantCalendar, expectedHeading) => {
    expect(composeContent({ config: { dominantCalendar } }).heading).toEqual(expectedHeading);
  });

  it.each([
    ['automatic', '١٠ شعبان ١٤٤٨'],
    ['latin', '10 شعبان 1448'],
  ])('writes Arabic with %s digits', (digits, expectedTitle) => {
    const { heading } = composeContent({ settings: { language: 'ar', digits } });

    expect(heading.title).toBe(expectedTitle);
  });
});

// Umm al-Qura's published Fajr in Riyadh on 2027-01-18 is 05:18.
describe('prayer times', () => {
  it('uses the zone of the saved location, not the phone’s', () => {
    const content = composeContent({ phoneTimeZone: 'Europe/London' });

    expect(findColumn(content, 'fajr').time).toBe('5:18');
  });

  it('follows the time format', () => {
    const content = composeContent({ settings: { timeFormat: '24h' } });

    expect(findColumn(content, 'fajr').time).toBe('05:18');
  });

  it('names Jumu’ah on a Friday', () => {
    expect(findColumn(composeContent({ date: '2027-01-22' }), 'dhuhr').label).toBe('Jumu’ah');
  });

  it('marks an estimated time', () => {
    const content = composeContent({ date: '2027-06-21', settings: { location: OSLO } });

    expect(findColumn(content, 'isha').label).toBe('≈ Isha');
  });

  it('names their date if the dates are off', () => {
    const { prayerTable } = composeContent({ config: { elements: ['prayers'] } });

    expect(prayerTable.caption).toBe('Riyadh · Monday, 10 Sha’ban');
  });
});

describe('agenda', () => {
  const nightShift = buildEvent({
    time: { kind: 'fixed', startMinuteOfDay: 22 * 60, durationMinutes: 8 * 60 },
  });

  it.each([
    ['7:30\u00A0PM', '2027-01-18', FAMILY_VISIT],
    ['Tomorrow · 7:30\u00A0PM', '2027-01-17', FAMILY_VISIT],
    ['Monday · 7:30\u00A0PM', '2027-01-12', FAMILY_VISIT],
    ['Thursday', '2027-01-25', UMRAH_TRIP],
    ['All day', '2027-01-29', UMRAH_TRIP],
    ['Until 6:00\u00A0AM', '2027-01-19', nightShift],
  ])('describes an event as "%s" on %s', (expectedDetail, date, event) => {
    expect(composeContent({ date, events: [event] }).agenda.rows[0].detail).toBe(expectedDetail);
  });

  it('omits an event that is a week away', () => {
    expect(composeContent({ date: '2027-01-11', events: [FAMILY_VISIT] }).agenda).toBeNull();
  });

  it('lists the tasks by due date, and the undated last', () => {
    const tasks = [null, '2027-02-07', '2027-01-18', '2027-01-17'].map((dueDate) =>
      buildTask('Task', { dueDate }),
    );

    const { rows } = composeContent({ tasks }).agenda;

    expect(rows.map(({ detail }) => detail)).toEqual(['Overdue', 'Today', '30 Sha’ban', '']);
  });

  it('omits a completed task', () => {
    expect(composeContent({ tasks: [buildTask('Task', { isDone: true })] }).agenda).toBeNull();
  });

  it.each([
    ['events', 'Family visit'],
    ['tasks', 'Renew passport'],
  ])('holds only the %s if the other element is off', (element, expectedTitle) => {
    const { agenda } = composeContent({
      config: { elements: [element] },
      events: [FAMILY_VISIT],
      tasks: [buildTask('Renew passport')],
    });

    expect(agenda.rows.map(({ title }) => title)).toEqual([expectedTitle]);
  });

  it('counts the events that do not fit', () => {
    const { rows, surplusText } = composeContent({ events: LONG_EVENTS }).agenda;

    expect([rows.length, surplusText]).toEqual([4, '+16 more']);
  });
});

// The U.S. Naval Observatory lists a new moon on 2027-01-07 and a full moon on 2027-01-22.
it.each([
  ['2027-01-07', 0],
  ['2027-01-22', 1],
])('gives the moon of the night of %s the illumination %d', (date, expectedFraction) => {
  const { background } = composeScenarioWallpaper({ date, config: { backgroundId: 'moon' } });

  expect(background.appearance.illuminatedFraction).toBeCloseTo(expectedFraction, 1);
});
