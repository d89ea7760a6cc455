import { useLingui } from '@lingui/react/macro';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import type { ReactNode } from 'react';

import { IconBadge, ToolTile, useNow } from '../../components';
import { findPrayerPeriod } from '../../domain/prayer';
import { getPrayerName, useFormatter } from '../../i18n';
import { useSavedLocation, useSetting } from '../../storage';

export function TimetableTile(): ReactNode {
  const { t } = useLingui();
  const location = useSavedLocation();
  const { next } = findPrayerPeriod(useNow(), location, useSetting('prayer'));
  const prayerName = t(getPrayerName(next.name, next.day.date));
  const prayerTime = useFormatter().formatTime(next.instant, location.timeZone);
  return (
    <ToolTile
      href="/timetable"
      title={t`Timetable`}
      detail={t`${prayerName} at ${prayerTime}`}
      emblem={<IconBadge icon={TableIcon} />}
    />
  );
}
