import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { PrayerTimeName } from '../domain/prayer';
import { FRIDAY, getWeekday, type IsoDate } from '../domain/time';

export const PRAYER_NAMES: Record<PrayerTimeName, MessageDescriptor> = {
  fajr: msg`Fajr`,
  sunrise: msg`Sunrise`,
  dhuhr: msg`Dhuhr`,
  asr: msg`Asr`,
  maghrib: msg`Maghrib`,
  isha: msg`Isha`,
};

/** Returns the name of a time on `date`: Friday's Dhuhr is Jumu’ah. */
export function getPrayerName(name: PrayerTimeName, date: IsoDate): MessageDescriptor {
  return name === 'dhuhr' && getWeekday(date) === FRIDAY ? msg`Jumu’ah` : PRAYER_NAMES[name];
}
