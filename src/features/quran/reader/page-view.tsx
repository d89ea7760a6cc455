import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type DerivedValue,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { PAGE_COUNT } from '../../../domain/quran';
import { TRANSITION_MS, useHasMounted } from '../../../ui';
import type { AyahSelection } from './ayah-target';
import { MushafPage } from './mushaf-page';
import { getScaleBetweenControls } from './page-margins';

const ACTIVATION_DISTANCE = 12;
// Shorter than a long press.
const MAX_TAP_DURATION_MS = 300;
// A drag turns the page if, continued at its velocity for this long, it exceeds the distance.
const PROJECTION_SECONDS = 0.2;
const TURN_DISTANCE = 90;

function animateTo(value: number): number {
  'worklet';
  return withTiming(value, { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) });
}

interface PageViewProps extends AyahSelection {
  pageNumber: number;
  areControlsVisible: boolean;
  onTurn: (pageNumber: number) => void;
  onTap: () => void;
}

/** Mounts the current page and its neighbors. The next page is on the left in both languages. */
export function PageView({
  pageNumber,
  areControlsVisible,
  onTurn,
  onTap,
  ...selection
}: PageViewProps): ReactNode {
  const { width, height: screenHeight } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const height = screenHeight - insets.top - insets.bottom;
  const previousPage = Math.max(pageNumber - 1, 1);
  const nextPage = Math.min(pageNumber + 1, PAGE_COUNT);
  // The page number at the center of the screen. It is fractional during a turn.
  const position = useSharedValue(pageNumber);
  const targetScale = areControlsVisible ? getScaleBetweenControls(height) : 1;
  const scale = useDerivedValue(() => animateTo(targetScale));

  useLayoutEffect(() => {
    const isNeighbor = Math.abs(position.get() - pageNumber) <= 1;
    position.set(isNeighbor ? animateTo(pageNumber) : pageNumber);
  }, [pageNumber, position]);

  const pan = Gesture.Pan()
    .withTestId('page-pan')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ translationX }) => {
      position.set(Math.min(Math.max(pageNumber + translationX / width, previousPage), nextPage));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const neighbor = distance > 0 ? nextPage : previousPage;
      const isTurned = isCompleted && neighbor !== pageNumber && Math.abs(distance) > TURN_DISTANCE;
      position.set(animateTo(isTurned ? neighbor : pageNumber));
      if (isTurned) {
        scheduleOnRN(onTurn, neighbor);
      }
    });
  const tap = Gesture.Tap()
    .withTestId('page-tap')
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(ACTIVATION_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View collapsable={false} style={styles.pager}>
        {[...new Set([previousPage, pageNumber, nextPage])].map((number) => (
          <PageSlot
            key={number}
            pageNumber={number}
            isCurrent={number === pageNumber}
            position={position}
            scale={scale}
            width={width}
          >
            <MushafPage pageNumber={number} width={width} height={height} {...selection} />
          </PageSlot>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageSlotProps {
  pageNumber: number;
  isCurrent: boolean;
  position: SharedValue<number>;
  scale: DerivedValue<number>;
  width: number;
  children: ReactNode;
}

function PageSlot({
  pageNumber,
  isCurrent,
  position,
  scale,
  width,
  children,
}: PageSlotProps): ReactNode {
  // A neighbor is typeset after the current page shows.
  const showsPage = useHasMounted() || isCurrent;
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - pageNumber) * width }, { scale: scale.get() }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, style]}>
      {showsPage && children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
