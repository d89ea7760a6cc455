import { useLingui } from '@lingui/react/macro';

import { useFormatter } from '../../i18n';

/** Returns a function that gives "On time", "10 minutes before" or "10 minutes after". */
export function useDescribeOffset(): (offsetMinutes: number) => string {
  const { t } = useLingui();
  const { formatDuration } = useFormatter();
  return (offsetMinutes) => {
    if (offsetMinutes === 0) {
      return t({ message: 'On time', context: 'prayer alert' });
    }
    const duration = formatDuration(Math.abs(offsetMinutes));
    return offsetMinutes < 0
      ? t({ message: `${duration} before`, context: 'prayer alert' })
      : t({ message: `${duration} after`, context: 'prayer alert' });
  };
}
