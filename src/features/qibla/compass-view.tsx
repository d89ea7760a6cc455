import { useLingui } from '@lingui/react/macro';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../components';
import { calculateSunAzimuth, type QiblaDirection, roundAzimuth } from '../../domain/qibla';
import { useFormatter } from '../../i18n';
import { StatusView } from '../../ui';
import { CompassDial } from './compass-dial';
import { CompassInstruction } from './compass-instruction';
import { QiblaStatistics } from './qibla-statistics';
import { ScreenRotationObserver } from './screen-rotation-observer';
import { SunHint } from './sun-hint';
import { useCompass } from './use-compass';

export function CompassView({ direction }: { direction: QiblaDirection }): ReactNode {
  const { position, bearingDegrees } = direction;
  const { t } = useLingui();
  const { formatDegrees } = useFormatter();
  const [screenRotationDegrees, setScreenRotationDegrees] = useState(0);
  const compass = useCompass(direction, screenRotationDegrees);
  const now = useNow();
  const sunDegrees = useMemo(() => calculateSunAzimuth(position, now), [position, now]);
  const bearing = formatDegrees(roundAzimuth(bearingDegrees));
  return (
    <>
      {compass.status === 'unavailable' ? (
        <StatusView
          icon={CompassIcon}
          title={t`${bearing} from true north`}
          message={t`This phone has no compass. Face north, then turn clockwise by this angle.`}
        />
      ) : (
        <View style={styles.compass}>
          <ScreenRotationObserver onChange={setScreenRotationDegrees} />
          <CompassDial compass={compass} bearingDegrees={bearingDegrees} sunDegrees={sunDegrees} />
          <CompassInstruction compass={compass} />
        </View>
      )}
      <QiblaStatistics direction={direction} compassStatus={compass.status} />
      {sunDegrees !== null && <SunHint bearingDegrees={bearingDegrees} sunDegrees={sunDegrees} />}
    </>
  );
}

const styles = StyleSheet.create({
  compass: { flexGrow: 1, justifyContent: 'center' },
});
