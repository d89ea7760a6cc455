import { msg } from '@lingui/core/macro';

import {
  beginsInEvening,
  getOccasionReminderInstant,
  listOccasions,
  type Occasion,
} from '../../domain/occasions';
import { addDays, getLocalDate } from '../../domain/time';
import { OCCASION_TEXTS } from '../../i18n';
import type { Reminder, ReminderSource } from '../reminder-source';
import type { RuntimeContext } from '../runtime-context';

export function createOccasionReminderSource({
  stores: { settings },
  i18n,
}: RuntimeContext): ReminderSource {
  function createContent(occasion: Occasion): ReturnType<Reminder['getContent']> {
    const { name, explanation } = OCCASION_TEXTS[occasion.key];
    const occasionName = i18n.t(name);
    return {
      title: i18n.t(
        beginsInEvening(occasion) ? msg`Tonight: ${occasionName}` : msg`Tomorrow: ${occasionName}`,
      ),
      body: i18n.t(explanation),
      path: '/occasions',
    };
  }

  function listReminders(now: Date, end: Date): Reminder[] {
    const { hasOccasionReminders, location, prayer } = settings.getState();
    if (!hasOccasionReminders || location === null) {
      return [];
    }
    const lastDate = addDays(getLocalDate(end, location.timeZone), 1);
    return listOccasions(getLocalDate(now, location.timeZone), lastDate, prayer.hijriAdjustmentDays)
      .map((occasion) => ({
        id: `occasion:${occasion.key}:${occasion.firstDate}`,
        sourceId: 'occasions',
        instant: getOccasionReminderInstant(occasion, location, prayer),
        getContent: () => createContent(occasion),
      }))
      .filter(({ instant }) => instant > now && instant <= end);
  }

  return {
    listReminders,
    subscribe: (listener) =>
      settings.subscribe((state, previousState) => {
        if (state.hasOccasionReminders !== previousState.hasOccasionReminders) {
          listener();
        }
      }),
  };
}
