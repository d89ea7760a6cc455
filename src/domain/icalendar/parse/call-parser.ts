import ICAL from 'ical.js';

import { SkippedEventError } from '../errors';
import type { JcalComponent } from '../jcal';

// ical.js drops whatever follows the seconds, and would read 090000+0100 as a floating time.
const TIME_SUFFIX_PATTERN = /\nDT(?:START|END).*:\d{8}T\d{6}[^Z\s].*/;

// Trailing spaces belong to the value of a text property, and are a mistake in any of these.
const PADDED_LINE_PATTERN =
  /^((?:BEGIN|END|DT|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|TRIGGER|TZ).*\S)[ \t]+(?=\r?\n\S)/gim;

// Some programs write a property that the event lacks with an empty value.
const EMPTY_PROPERTY_PATTERN =
  /\n(?:DTEND|DURATION|RRULE|EXRULE|RDATE|EXDATE|RECURRENCE-ID)[^:\n]*:[ \t]*\r?(?=\n\S)/gi;

/** Runs an ical.js call, which reports bad input with `Error`, `TypeError` or `ParserError`. */
export function callParser<Result>(parseInput: () => Result): Result {
  try {
    return parseInput();
  } catch (cause) {
    throw new SkippedEventError('malformed', 'ical.js rejected the component', { cause });
  }
}

export function parseComponent(text: string): JcalComponent {
  const invalidLine = TIME_SUFFIX_PATTERN.exec(text)?.[0].trim();
  if (invalidLine !== undefined) {
    throw new SkippedEventError('malformed', `only Z may follow a time, received "${invalidLine}"`);
  }
  const normalizedText = text
    .replace(EMPTY_PROPERTY_PATTERN, '')
    .replace(PADDED_LINE_PATTERN, '$1');
  return callParser(() => ICAL.parse(normalizedText) as JcalComponent);
}

export function parseDuration(value: unknown): InstanceType<typeof ICAL.Duration> {
  return callParser(() => ICAL.Duration.fromString(String(value)));
}
