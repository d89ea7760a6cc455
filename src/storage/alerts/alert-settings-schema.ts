import * as v from 'valibot';

import {
  ALERT_MODES,
  ALERT_PRAYERS,
  type AlertSettings,
  DEFAULT_PRAYER_ALERT,
  MAX_OFFSET_MINUTES,
  PRE_ALERT_MINUTES,
} from '../../domain/alerts';
import { createIntegerSchema } from '../../domain/math';
import { createGroupSchema } from '../group-schema';

const prayerAlertSchema = createGroupSchema(
  v.object({
    mode: v.fallback(v.picklist(ALERT_MODES), DEFAULT_PRAYER_ALERT.mode),
    offsetMinutes: v.fallback(
      createIntegerSchema(-MAX_OFFSET_MINUTES, MAX_OFFSET_MINUTES),
      DEFAULT_PRAYER_ALERT.offsetMinutes,
    ),
    preAlertMinutes: v.fallback(
      v.nullable(v.picklist(PRE_ALERT_MINUTES)),
      DEFAULT_PRAYER_ALERT.preAlertMinutes,
    ),
  }),
);

/** Accepts any object: each missing or invalid field takes its default. */
export const alertSettingsSchema: v.GenericSchema<unknown, AlertSettings> = v.object({
  prayers: createGroupSchema(v.object(v.entriesFromList(ALERT_PRAYERS, prayerAlertSchema))),
  usesAlarmVolume: v.fallback(v.boolean(), false),
});
