import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { useIsScreenVisible, useNow } from '../../components';
import { calculateGeomagneticField, calculateTurn, type QiblaDirection } from '../../domain/qibla';
import { MS_PER_DAY } from '../../domain/time';
import { useServices } from '../../services';
import { type CompassGuidance, INITIAL_GUIDANCE, startCompass } from './start-compass';

/** The shared values follow every sensor sample without a render. */
export interface Compass extends CompassGuidance {
  /** Clockwise from true north. It is unwrapped, so it can leave `[0, 360)`. */
  headingDegrees: SharedValue<number>;
  /** Of the back camera: 0 at the horizon; up is positive. */
  pitchDegrees: SharedValue<number>;
  /** From the heading to the Qibla, in `[-180, 180)`; right is positive. */
  offsetDegrees: DerivedValue<number>;
}

// Critically damped. It interpolates the frames between two samples.
const SPRING = { mass: 1, stiffness: 400, damping: 40 };

/** Runs the sensors while the screen is visible, and plays a haptic on each alignment. */
export function useCompass({ position, bearingDegrees }: QiblaDirection): Compass {
  const services = useServices();
  const isVisible = useIsScreenVisible();
  const day = useNow(MS_PER_DAY);
  const [guidance, setGuidance] = useState(INITIAL_GUIDANCE);
  const headingDegrees = useSharedValue(0);
  const pitchDegrees = useSharedValue(0);
  const offsetDegrees = useDerivedValue(() => calculateTurn(headingDegrees.get(), bearingDegrees));
  const expectedField = useMemo(() => calculateGeomagneticField(position, day), [position, day]);
  const getTarget = useEffectEvent(() => ({ bearingDegrees, expectedField }));

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    // Unwrapped from the displayed value, so that the animation takes the shorter rotation.
    let unwrappedDegrees = headingDegrees.get();
    return startCompass(services, {
      getTarget: () => getTarget(),
      onGuidanceChange: setGuidance,
      onReading: (reading) => {
        unwrappedDegrees += calculateTurn(unwrappedDegrees, reading.headingDegrees);
        headingDegrees.set(withSpring(unwrappedDegrees, SPRING));
        pitchDegrees.set(withSpring(reading.pitchDegrees, SPRING));
      },
    });
  }, [services, isVisible, headingDegrees, pitchDegrees]);

  return { ...guidance, headingDegrees, pitchDegrees, offsetDegrees };
}
