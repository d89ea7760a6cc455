import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { useIsScreenVisible, useNow } from '../../components';
import {
  calculateGeomagneticField,
  calculateTurn,
  type CompassReading,
  type QiblaDirection,
  unwrapDegrees,
} from '../../domain/qibla';
import { MS_PER_DAY } from '../../domain/time';
import { useServices } from '../../services';
import { type CompassGuidance, INITIAL_GUIDANCE, startCompass } from './start-compass';
import { useHasCompass } from './use-has-compass';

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

/**
 * Runs the sensors while the screen is visible, and plays a haptic on each alignment.
 * `screenRotationDegrees` has no effect on the heading of an upright device.
 */
export function useCompass(
  { position, bearingDegrees }: QiblaDirection,
  screenRotationDegrees = 0,
): Compass {
  const services = useServices();
  const isVisible = useIsScreenVisible();
  const hasCompass = useHasCompass();
  const day = useNow(MS_PER_DAY);
  const [guidance, setGuidance] = useState(INITIAL_GUIDANCE);
  const targetHeading = useRef(0);
  const headingDegrees = useSharedValue(0);
  const pitchDegrees = useSharedValue(0);
  const offsetDegrees = useDerivedValue(() => calculateTurn(headingDegrees.get(), bearingDegrees));
  const expectedField = useMemo(() => calculateGeomagneticField(position, day), [position, day]);
  const getTarget = useEffectEvent(() => ({ bearingDegrees, expectedField }));
  const getScreenRotationDegrees = useEffectEvent(() => screenRotationDegrees);
  const animateToReading = useEffectEvent((reading: CompassReading) => {
    targetHeading.current = unwrapDegrees(reading.headingDegrees, targetHeading.current);
    headingDegrees.set(withSpring(targetHeading.current, SPRING));
    pitchDegrees.set(withSpring(reading.pitchDegrees, SPRING));
  });

  // A missing sensor emits nothing, so the subscription does not depend on `hasCompass`.
  useEffect(() => {
    if (!isVisible) {
      return;
    }
    return startCompass(services, {
      getTarget: () => getTarget(),
      getScreenRotationDegrees: () => getScreenRotationDegrees(),
      onReading: (reading) => animateToReading(reading),
      onGuidanceChange: setGuidance,
    });
  }, [services, isVisible]);

  const status = hasCompass ? guidance.status : 'unavailable';
  return { ...guidance, status, headingDegrees, pitchDegrees, offsetDegrees };
}
