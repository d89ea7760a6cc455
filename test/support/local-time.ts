import { getLocalMinuteOfDay } from '../../src/domain/time';

/** Returns how many minutes `instant` is from `expectedTime` ("HH:mm") on the clock of `timeZone`. */
export function getErrorMinutes(instant, timeZone, expectedTime) {
  const [hour, minute] = expectedTime.split(':').map(Number);
  return Math.abs(getLocalMinuteOfDay(instant, timeZone) - (hour * 60 + minute));
}
