import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { NotificationChannel } from '../../domain/alerts';

/** Returns the names that Android lists in the app's notification settings. */
export function getChannelNames(
  translateMessage: (message: MessageDescriptor) => string,
): Record<NotificationChannel, string> {
  return {
    adhan: translateMessage(msg`Adhan alerts`),
    adhanAlarm: translateMessage(msg`Adhan at alarm volume`),
    vibration: translateMessage(msg`Vibrating alerts`),
    silent: translateMessage(msg`Silent alerts`),
    preAlert: translateMessage(msg`Early alerts`),
    reminder: translateMessage(msg`Event and occasion reminders`),
    notice: translateMessage(msg`Alert renewal`),
  };
}
