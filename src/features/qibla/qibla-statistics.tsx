import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { StatisticsCard } from '../../components';
import { type QiblaDirection, roundAzimuth } from '../../domain/qibla';
import { useFormatter } from '../../i18n';
import type { CompassGuidance } from './start-compass';

const MAX_FRACTIONAL_DISTANCE_KM = 10;

interface QiblaStatisticsProps {
  direction: QiblaDirection;
  compassStatus: CompassGuidance['status'];
}

export function QiblaStatistics({ direction, compassStatus }: QiblaStatisticsProps): ReactNode {
  const { bearingDegrees, distanceKm } = direction;
  const { t } = useLingui();
  const { formatDegrees, formatNumber } = useFormatter();
  const distance = formatNumber(distanceKm, distanceKm < MAX_FRACTIONAL_DISTANCE_KM ? 1 : 0);
  const good = t({ message: 'Good', context: 'compass accuracy' });
  const low = t({ message: 'Low', context: 'compass accuracy' });
  const accuracy = {
    waiting: t({ message: 'Checking', context: 'compass accuracy' }),
    unavailable: null,
    uncalibrated: low,
    lowAccuracy: low,
    misaligned: good,
    aligned: good,
  }[compassStatus];
  return (
    <StatisticsCard
      statistics={[
        { label: t`From true north`, value: formatDegrees(roundAzimuth(bearingDegrees)) },
        { label: t`To the Kaaba`, value: t`${distance} km` },
        ...(accuracy === null ? [] : [{ label: t`Accuracy`, value: accuracy }]),
      ]}
    />
  );
}
