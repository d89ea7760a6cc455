import { importEvent } from '../../../../test/support/icalendar';

const TIMES = ['DTSTART:20270201T090000', 'DTEND:20270201T100000'];

function buildAlarm(triggerLine, action = 'DISPLAY') {
  return ['BEGIN:VALARM', `ACTION:${action}`, triggerLine, 'END:VALARM'];
}

describe('text', () => {
  it('keeps a title of 80 code points', () => {
    const title = '🌙'.repeat(80);

    expect(importEvent([...TIMES, `SUMMARY:${title}`])).toMatchObject({ title, changes: [] });
  });

  it('shortens a longer title and keeps it in the notes', () => {
    expect(importEvent([...TIMES, `SUMMARY:${'🌙'.repeat(81)}`])).toMatchObject({
      events: [{ title: `${'🌙'.repeat(79)}…`, notes: '🌙'.repeat(81) }],
      changes: [{ kind: 'shortenedTitle' }],
    });
  });

  it('gives an untitled event the default title', () => {
    expect(importEvent([...TIMES, 'SUMMARY: '])).toMatchObject({
      title: 'Untitled',
      changes: [{ kind: 'missingTitle' }],
    });
  });

  it('shortens long notes without splitting a surrogate pair', () => {
    expect(importEvent([...TIMES, `DESCRIPTION:${'a'.repeat(19_999)}🌙`])).toMatchObject({
      events: [{ notes: 'a'.repeat(19_999) }],
      changes: [{ kind: 'shortenedNotes' }],
    });
  });

  it('appends the location and the URL to the notes', () => {
    const lines = ['DESCRIPTION:Bring dates', 'LOCATION:Hall\\, 2', 'URL:https://example.com'];

    expect(importEvent([...TIMES, ...lines]).events[0].notes).toBe(
      'Bring dates\n\nHall, 2\n\nhttps://example.com',
    );
  });
});

describe('an HTML description', () => {
  function importNotes(uid, description) {
    return importEvent([...TIMES, `UID:${uid}`, `DESCRIPTION:${description}`]).events[0].notes;
  }

  it.each([
    ['<b>Tea</b> &amp\\; dates<br>&lt\\;b&gt\\;', 'Tea & dates\n<b>'],
    ['Bring:<ul><li>Tea</li><li>Dates</li></ul>', 'Bring:\n- Tea\n- Dates'],
    ['<a href="https://example.com">Map</a>', 'Map (https://example.com)'],
    ['<a href="https://example.com">https://example.com</a>', 'https://example.com'],
    ['Ask Ali <a@example.com>', 'Ask Ali <a@example.com>'],
  ])('from Google Calendar becomes plain text: %s', (description, expectedNotes) => {
    expect(importNotes('a@google.com', description)).toBe(expectedNotes);
  });

  it('from another program is kept as it is', () => {
    expect(importNotes('a@example.com', 'Use <br> here')).toBe('Use <br> here');
  });
});

describe('alarms', () => {
  it.each([
    ['before the start', buildAlarm('TRIGGER:-P0DT0H10M0S'), [10]],
    ['before the end', buildAlarm('TRIGGER;RELATED=END:-PT90M'), [30]],
    ['at an instant', buildAlarm('TRIGGER;VALUE=DATE-TIME:20270201T050000Z'), [60]],
    [
      'that Apple writes for no alert',
      buildAlarm('TRIGGER;VALUE=DATE-TIME:19760401T005545Z', 'NONE'),
      [],
    ],
  ])('converts an alarm %s', (_, alarm, reminderMinutes) => {
    expect(importEvent([...TIMES, ...alarm])).toMatchObject({
      events: [{ reminderMinutes }],
      changes: [],
    });
  });

  it('counts an all-day event’s alarm from 09:00', () => {
    const { events } = importEvent([
      'DTSTART;VALUE=DATE:20270201',
      ...buildAlarm('TRIGGER:-PT15H'),
    ]);

    expect(events[0].reminderMinutes).toEqual([24 * 60]);
  });

  it('keeps the three nearest of four alarms', () => {
    const alarms = [60, 5, 30, 10].flatMap((minutes) => buildAlarm(`TRIGGER:-PT${minutes}M`));

    expect(importEvent([...TIMES, ...alarms])).toMatchObject({
      events: [{ reminderMinutes: [5, 10, 30] }],
      changes: [{ kind: 'droppedAlarms' }],
    });
  });

  it.each([
    ['after the start', buildAlarm('TRIGGER:PT5M'), 'droppedAlarms'],
    ['five weeks before the start', buildAlarm('TRIGGER:-P5W'), 'droppedAlarms'],
    ['that repeats', buildAlarm('TRIGGER:-PT15M\r\nREPEAT:2\r\nDURATION:PT5M'), 'droppedAlarms'],
    ['with a malformed trigger', buildAlarm('TRIGGER:-P'), 'droppedAlarms'],
    ['by e-mail', buildAlarm('TRIGGER:-PT5M', 'EMAIL'), 'emailAlarm'],
  ])('names an event with an alarm %s', (_, alarm, kind) => {
    expect(importEvent([...TIMES, ...alarm]).changes).toEqual([{ kind }]);
  });
});
