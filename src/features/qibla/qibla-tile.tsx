import { useLingui } from '@lingui/react/macro';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import type { ReactNode } from 'react';

import { IconBadge, ToolTile } from '../../components';
import { calculateQiblaDirection, isNearKaaba, roundAzimuth } from '../../domain/qibla';
import { useFormatter } from '../../i18n';
import { useSavedLocation } from '../../storage';

export function QiblaTile(): ReactNode {
  const { t } = useLingui();
  const { formatDegrees } = useFormatter();
  const savedLocation = useSavedLocation();
  const { bearingDegrees } = calculateQiblaDirection(savedLocation);
  const bearing = formatDegrees(roundAzimuth(bearingDegrees));
  return (
    <ToolTile
      href="/qibla"
      title={t`Qibla`}
      detail={isNearKaaba(savedLocation) ? t`Near the Kaaba` : t`${bearing} from north`}
      emblem={<IconBadge icon={CompassIcon} />}
    />
  );
}
