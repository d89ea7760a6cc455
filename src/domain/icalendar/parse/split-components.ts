import { CalendarFileError } from '../errors';

export const MAX_EVENT_COUNT = 100_000;

interface ComponentTexts {
  timeZones: string[];
  /** Each VEVENT, VTODO and VJOURNAL. */
  entries: string[];
}

// `\s` also matches a byte order mark.
const CALENDAR_START_PATTERN = /^\s*BEGIN:VCALENDAR/i;
const BOUNDARY_PATTERN = /\n(BEGIN|END):(VCALENDAR|VTIMEZONE|VEVENT|VTODO|VJOURNAL)\b/gi;

export function assertEventCount(eventCount: number): void {
  if (eventCount > MAX_EVENT_COUNT) {
    throw new CalendarFileError(
      'tooManyEvents',
      `eventCount must be at most ${MAX_EVENT_COUNT}, received ${eventCount}`,
    );
  }
}

/**
 * Returns the text of each top-level component. Parsing them one at a time keeps one malformed
 * event from failing the file, and lets the caller report progress.
 */
export function splitComponents(fileText: string): ComponentTexts {
  // A lone CR ends a line only in a file that has no other line ending.
  const text = fileText.includes('\n') ? fileText : fileText.replaceAll('\r', '\n');
  if (!CALENDAR_START_PATTERN.test(text)) {
    throw new CalendarFileError('notCalendar', 'text must start with BEGIN:VCALENDAR');
  }
  const components: ComponentTexts = { timeZones: [], entries: [] };
  let previousBoundary = { line: '', index: 0 };
  for (const match of text.matchAll(BOUNDARY_PATTERN)) {
    const boundary = { line: match[0].slice(1).toUpperCase(), index: match.index + 1 };
    if (previousBoundary.line.startsWith('BEGIN') && previousBoundary.line !== 'BEGIN:VCALENDAR') {
      // A component without its END line extends to the next BEGIN, and later fails to parse.
      const endIndex =
        boundary.index + (boundary.line.startsWith('END') ? boundary.line.length : 0);
      const kind = previousBoundary.line === 'BEGIN:VTIMEZONE' ? 'timeZones' : 'entries';
      components[kind].push(text.slice(previousBoundary.index, endIndex));
      assertEventCount(components.entries.length);
    }
    previousBoundary = boundary;
  }
  if (previousBoundary.line !== 'END:VCALENDAR') {
    throw new CalendarFileError('truncatedCalendar', 'text must end with END:VCALENDAR');
  }
  return components;
}
