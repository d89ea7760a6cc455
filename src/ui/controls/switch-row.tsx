import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Row, type RowLabelProps } from '../layout/row';
import { RADIUS, TRANSITION_MS } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/theme';
import { Touchable } from './touchable';

const THUMB_SIZE = 24;
const THUMB_INSET = 2;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID?: string;
}

/** The whole row is the switch. The native `Switch` would follow the system's direction, not the app's. */
export function SwitchRow({ isOn, onChange, testID, ...label }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const travel = useTheme().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: TRANSITION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      hasHaptic
      onPress={() => onChange(!isOn)}
      testID={testID}
    >
      <Row
        {...label}
        accessory={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: RADIUS.full,
    backgroundColor: colors.inactive,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: 'white',
  },
}));
