import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_MS } from '../theme/metrics';
import { useTheme } from '../theme/theme';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
const DRAG_RATIO = 0.35;
const FADE_DISTANCE = 120;

interface SwipeAreaProps {
  /** `step` is 1 toward the next item in the reading direction and -1 toward the previous. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
  /** The gesture's id, for `getByGestureTestId`. */
  testID: string;
}

/** Pages by gesture and index: a horizontal list's offsets ignore the `direction` style. */
export function SwipeArea({ onSwipe, children, testID }: SwipeAreaProps): ReactNode {
  const nextSign = useTheme().direction === 'rtl' ? 1 : -1;
  const offset = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ translationX }) => offset.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, Math.sign(translationX) === nextSign ? 1 : -1);
        // The new item enters from the opposite side.
        offset.set(-offset.get());
      }
      offset.set(withTiming(0, { duration: TRANSITION_MS }));
    });

  const style = useAnimatedStyle(() => ({
    opacity: Math.max(1 - Math.abs(offset.get()) / FADE_DISTANCE, 0),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
