import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { CalendarSystem } from '../domain/calendar';

export const MONTH_NAMES: Record<CalendarSystem, MessageDescriptor[]> = {
  hijri: [
    msg`Muharram`,
    msg`Safar`,
    msg`Rabi’ al-Awwal`,
    msg`Rabi’ al-Akhir`,
    msg`Jumada al-Ula`,
    msg`Jumada al-Akhirah`,
    msg`Rajab`,
    msg`Sha’ban`,
    msg`Ramadan`,
    msg`Shawwal`,
    msg`Dhul-Qi’dah`,
    msg`Dhul-Hijjah`,
  ],
  gregorian: [
    msg`January`,
    msg`February`,
    msg`March`,
    msg`April`,
    msg`May`,
    msg`June`,
    msg`July`,
    msg`August`,
    msg`September`,
    msg`October`,
    msg`November`,
    msg`December`,
  ],
};

/** Indexed by `Weekday`. */
export const WEEKDAY_NAMES: MessageDescriptor[] = [
  msg`Sunday`,
  msg`Monday`,
  msg`Tuesday`,
  msg`Wednesday`,
  msg`Thursday`,
  msg`Friday`,
  msg`Saturday`,
];

export const SHORT_WEEKDAY_NAMES: MessageDescriptor[] = [
  msg`Sun`,
  msg`Mon`,
  msg`Tue`,
  msg`Wed`,
  msg`Thu`,
  msg`Fri`,
  msg`Sat`,
];

/** For a table cell that fits about six letters. */
export const SHORT_MONTH_NAMES: Record<CalendarSystem, MessageDescriptor[]> = {
  hijri: [
    msg`Muh`,
    msg`Saf`,
    msg`Rab I`,
    msg`Rab II`,
    msg`Jum I`,
    msg`Jum II`,
    msg`Raj`,
    msg`Sha’b`,
    msg`Ram`,
    msg`Shaw`,
    msg`Qi’dah`,
    msg`Hijjah`,
  ],
  gregorian: [
    msg`Jan`,
    msg`Feb`,
    msg`Mar`,
    msg`Apr`,
    msg`May`,
    msg`Jun`,
    msg`Jul`,
    msg`Aug`,
    msg`Sep`,
    msg`Oct`,
    msg`Nov`,
    msg`Dec`,
  ],
};
