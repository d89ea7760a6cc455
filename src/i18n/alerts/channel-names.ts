import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { NotificationChannel } from '../../domain/alerts';

/** Returns the names that Android lists in the app's notification settings. */
export function getChannelNames(i18n: I18n): Record<NotificationChannel, string> {
  return {
    adhan: i18n.t(msg`Adhan alerts`),
    adhanAlarm: i18n.t(msg`Adhan at alarm volume`),
    vibration: i18n.t(msg`Vibrating alerts`),
    silent: i18n.t(msg`Silent alerts`),
    preAlert: i18n.t(msg`Early alerts`),
    reminder: i18n.t(msg`Event and occasion reminders`),
    notice: i18n.t(msg`Alert renewal`),
  };
}
