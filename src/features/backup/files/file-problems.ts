import { useLingui } from '@lingui/react/macro';

import { type CalendarFileProblem, MAX_EVENT_COUNT } from '../../../domain/icalendar';
import { useFormatter } from '../../../i18n';
import type { BackupProblem } from '../../../storage/backup';

const MAX_FILE_MEGABYTES = 50;

export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export type FileProblem = CalendarFileProblem | BackupProblem | 'tooLarge' | 'unreadable';

export function useProblemText(problem: FileProblem): { title: string; message: string } {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const maxMegabytes = formatNumber(MAX_FILE_MEGABYTES);
  const maxEventCount = formatNumber(MAX_EVENT_COUNT);
  switch (problem) {
    case 'tooLarge':
      return {
        title: t`This file is too large`,
        message: t`The limit is ${maxMegabytes} MB. Choose a smaller file.`,
      };
    case 'tooManyEvents':
      return {
        title: t`This file has too many events`,
        message: t`The limit is ${maxEventCount} events. Choose a file with fewer.`,
      };
    case 'unreadable':
      return {
        title: t`This file couldn’t be read`,
        message: t`Save it to your phone and choose it again. If it’s a ZIP archive, unzip it first.`,
      };
    case 'notCalendar':
      return {
        title: t`This isn’t a calendar file`,
        message: t`Choose an ICS file. If your calendar gave you a ZIP archive, unzip it first.`,
      };
    case 'truncatedCalendar':
      return {
        title: t`This calendar file is incomplete`,
        message: t`Its end is missing, so nothing was imported. Export or download it again.`,
      };
    case 'emptyCalendar':
      return {
        title: t`This file has no events`,
        message: t`If your export has several ICS files, choose another one.`,
      };
    case 'notBackup':
      return {
        title: t`This isn’t a backup from this app`,
        message: t`Nothing was changed. Choose the JSON file that “Save a backup” made.`,
      };
    case 'truncatedBackup':
      return {
        title: t`This backup is incomplete`,
        message: t`Part of the file is missing or garbled, so nothing was changed. Copy or download it again.`,
      };
    case 'newerBackup':
      return {
        title: t`This backup is from a newer version`,
        message: t`Nothing was changed. Update the app, then restore it.`,
      };
    case 'damagedBackup':
      return {
        title: t`This backup is damaged`,
        message: t`Some of its data isn’t valid, so nothing was changed. Try another backup.`,
      };
  }
}
