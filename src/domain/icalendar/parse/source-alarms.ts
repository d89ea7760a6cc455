import { SECONDS_PER_MINUTE } from '../../time';
import { SkippedEventError } from '../errors';
import { findProperty, getText, type JcalComponent, type JcalProperty } from '../jcal';
import { parseDuration } from './call-parser';
import { countElapsedMinutes, parseTime, type SourceTime } from './source-time';

export interface SourceAlarm {
  /** Negative before DTSTART. Null if TRIGGER is malformed. */
  offsetMinutes: number | null;
  /** The trigger is an instant, so it fires once however often the event repeats. */
  isAbsolute: boolean;
  isEmail: boolean;
  isRepeated: boolean;
}

function parseOffsetMinutes(trigger: JcalProperty, start: SourceTime, end: SourceTime): number {
  const [, { related }, valueType, value] = trigger;
  if (valueType === 'date-time') {
    return countElapsedMinutes(start, parseTime(value, start.zone));
  }
  const originMinutes = related?.toUpperCase() === 'END' ? countElapsedMinutes(start, end) : 0;
  return originMinutes + parseDuration(value).toSeconds() / SECONDS_PER_MINUTE;
}

/** Returns null for a malformed trigger, so that its event is still imported. */
function readOffsetMinutes(
  trigger: JcalProperty,
  start: SourceTime,
  end: SourceTime,
): number | null {
  try {
    return parseOffsetMinutes(trigger, start, end);
  } catch (error) {
    if (error instanceof SkippedEventError) {
      return null;
    }
    throw error;
  }
}

export function readAlarms(
  event: JcalComponent,
  start: SourceTime,
  end: SourceTime,
): SourceAlarm[] {
  const [, , children] = event;
  return children.flatMap((alarm) => {
    const action = getText(alarm, 'action').trim().toUpperCase();
    const trigger = findProperty(alarm, 'trigger');
    // Apple Calendar writes "no alert" as ACTION:NONE.
    if (trigger === undefined || action === 'NONE') {
      return [];
    }
    return {
      offsetMinutes: readOffsetMinutes(trigger, start, end),
      isAbsolute: trigger[2] === 'date-time',
      isEmail: action === 'EMAIL',
      isRepeated: Number(findProperty(alarm, 'repeat')?.[3]) > 0,
    };
  });
}
