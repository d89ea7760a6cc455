import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_MS } from '../theme/metrics';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const SPRING = { duration: 250, dampingRatio: 1 };

interface PanelMotion {
  dragGesture: PanGesture;
  panelStyle: AnimatedStyle<ViewStyle>;
}

/** Returns true while `isOpen`, and until the closing transition ends. */
export function useIsSheetMounted(isOpen: boolean): boolean {
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }
  const isClosing = isMounted && !isOpen;
  useEffect(() => {
    if (isClosing) {
      const timeoutId = setTimeout(() => setIsMounted(false), TRANSITION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isClosing]);
  return isMounted;
}

export function useScrimStyle(isOpen: boolean): AnimatedStyle<ViewStyle> {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(Number(isOpen), { duration: TRANSITION_MS }));
  }, [isOpen, opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

/** Reanimated skips these transitions when the system's Reduce Motion is on. */
export function usePanelMotion(isOpen: boolean, onClose: () => void): PanelMotion {
  const openFraction = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    if (isOpen) {
      dragDistance.set(0);
      openFraction.set(withSpring(1, SPRING));
      return;
    }
    openFraction.set(withTiming(0, { duration: TRANSITION_MS }));
  }, [isOpen, openFraction, dragDistance]);

  const dragGesture = Gesture.Pan()
    .onChange(({ translationY }) => dragDistance.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        dragDistance.set(withSpring(0, SPRING));
      }
    });

  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateY: `${100 * (1 - openFraction.get())}%` },
      { translateY: dragDistance.get() },
    ],
  }));
  return { dragGesture, panelStyle };
}
