/** Why a whole file is refused. */
export type CalendarFileProblem =
  'notCalendar' | 'truncatedCalendar' | 'emptyCalendar' | 'tooManyEvents';

/** Why one event of a file is not imported. */
export type SkipReason =
  | 'malformed'
  | 'canceled'
  | 'notEvent'
  | 'unknownTimeZone'
  | 'unsupportedCalendar'
  | 'unsupportedRule'
  | 'outOfRange'
  | 'noOccurrence';

export class CalendarFileError extends Error {
  readonly problem: CalendarFileProblem;

  constructor(problem: CalendarFileProblem, message: string) {
    super(message);
    this.problem = problem;
  }
}

export class SkippedEventError extends Error {
  readonly reason: SkipReason;

  constructor(reason: SkipReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}
