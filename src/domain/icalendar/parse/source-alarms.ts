import { SECONDS_PER_MINUTE } from '../../time';
import { findProperty, getText, type JcalComponent, type JcalProperty } from '../jcal';
import { parseDuration } from './call-parser';
import { countElapsedMinutes, parseTime, type SourceTime } from './source-time';

export interface SourceAlarm {
  /** Negative before DTSTART. */
  offsetMinutes: number;
  /** The trigger is an instant, so it fires once however often the event repeats. */
  isAbsolute: boolean;
  isEmail: boolean;
  isRepeated: boolean;
}

function getOffsetMinutes(trigger: JcalProperty, start: SourceTime, end: SourceTime): number {
  const [, { related }, valueType, value] = trigger;
  if (valueType === 'date-time') {
    return countElapsedMinutes(start, parseTime(value, start.zone));
  }
  const originMinutes = related?.toUpperCase() === 'END' ? countElapsedMinutes(start, end) : 0;
  return originMinutes + parseDuration(value).toSeconds() / SECONDS_PER_MINUTE;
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
      offsetMinutes: getOffsetMinutes(trigger, start, end),
      isAbsolute: trigger[2] === 'date-time',
      isEmail: action === 'EMAIL',
      isRepeated: Number(findProperty(alarm, 'repeat')?.[3]) > 0,
    };
  });
}
