import { useLingui } from '@lingui/react/macro';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import type { ReactNode } from 'react';

import { getWallMinuteOfDay, listSpannedPrayers, type Occurrence } from '../../../../domain/events';
import { getPrayerName, useFormatter } from '../../../../i18n';
import { useExpansionContext } from '../../../../storage';
import { Banner } from '../../../../ui';

export function SpannedPrayerNote({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { t } = useLingui();
  const { formatMinuteOfDay, joinDetails } = useFormatter();
  const prayers = listSpannedPrayers(occurrence, useExpansionContext());
  if (prayers.length === 0) {
    return null;
  }
  const prayerTimes = joinDetails(
    prayers.map(({ name, date, wallMinute }) => {
      const prayerName = t(getPrayerName(name, date));
      const time = formatMinuteOfDay(getWallMinuteOfDay(wallMinute));
      return t`${prayerName} at ${time}`;
    }),
  );
  return <Banner icon={MosqueIcon} message={t`During this event: ${prayerTimes}`} />;
}
