import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { OccasionKey } from '../domain/occasions';

export const OCCASION_TEXTS: Record<
  OccasionKey,
  Record<'name' | 'explanation', MessageDescriptor>
> = {
  newYear: {
    name: msg`Hijri New Year`,
    explanation: msg`The first day of Muharram opens the Hijri year.`,
  },
  tasua: {
    name: msg`Tasu’a`,
    explanation: msg`It is Sunnah to fast this day together with Ashura.`,
  },
  ashura: { name: msg`Ashura`, explanation: msg`The day Allah saved Musa. It is Sunnah to fast.` },
  ramadan: {
    name: msg`Ramadan`,
    explanation: msg`The month of fasting, in which the Quran was revealed.`,
  },
  lastTenNights: {
    name: msg`Last ten nights`,
    explanation: msg`Laylat al-Qadr is among them. They begin at sunset on the twentieth.`,
  },
  eidAlFitr: {
    name: msg`Eid al-Fitr`,
    explanation: msg`The fast ends. Zakat al-Fitr is due before the Eid prayer.`,
  },
  firstTenDays: {
    name: msg`Ten days of Dhul-Hijjah`,
    explanation: msg`The best days of the year for good deeds.`,
  },
  arafah: {
    name: msg`Day of Arafah`,
    explanation: msg`The height of Hajj. Fasting is Sunnah for those at home.`,
  },
  eidAlAdha: {
    name: msg`Eid al-Adha`,
    explanation: msg`The day of the Eid prayer and the sacrifice.`,
  },
  tashreeq: {
    name: msg`Days of Tashreeq`,
    explanation: msg`Days of eating and remembering Allah, with no fasting.`,
  },
  whiteDays: {
    name: msg`White Days`,
    explanation: msg`It is Sunnah to fast the days of the full moon.`,
  },
};
