import type { ReactNode } from 'react';
import { SensorType, useAnimatedReaction, useAnimatedSensor } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsScreenVisible } from '../../components';

const SAMPLE_INTERVAL_MS = 100;

interface ScreenRotationObserverProps {
  onChange: (screenRotationDegrees: number) => void;
}

/** Reports the rotation while the screen is visible. A tablet ignores the app's portrait lock. */
export function ScreenRotationObserver({ onChange }: ScreenRotationObserverProps): ReactNode {
  return useIsScreenVisible() && <SensorSubscription onChange={onChange} />;
}

// Reanimated attaches the interface's rotation to each sample of any sensor. On iOS, expo-sensors
// reports the device's rotation instead, which is undefined while the device lies flat.
function SensorSubscription({ onChange }: ScreenRotationObserverProps): ReactNode {
  const { sensor } = useAnimatedSensor(SensorType.MAGNETIC_FIELD, { interval: SAMPLE_INTERVAL_MS });
  useAnimatedReaction(
    () => sensor.get().interfaceOrientation,
    (degrees, previousDegrees) => {
      if (degrees !== previousDegrees) {
        scheduleOnRN(onChange, degrees);
      }
    },
  );
  return null;
}
