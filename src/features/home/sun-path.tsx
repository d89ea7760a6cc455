import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Circle, Defs, LinearGradient, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { SKIES } from '../../components';
import { listPrayerTimes } from '../../domain/prayer';
import { useTheme } from '../../ui';
import {
  createSunPathGeometry,
  getDayProgress,
  getSolarDay,
  SUN_PATH_HEIGHT,
} from './sun-path-geometry';
import type { HomeState } from './use-home-state';

const DAY_SUN = { color: '#FFE9A6', radius: 10.5 };
const NIGHT_SUN = { color: '#FFC38A', radius: 6 };
const GLOW_RATIO = 2.7;
// Room above the curve for the glow at noon; it overlaps the countdown's line box.
const GLOW_MARGIN = 16;

export function SunPath({ now, period }: Pick<HomeState, 'now' | 'period'>): ReactNode {
  const { width } = useSafeAreaFrame();
  const { colors, direction } = useTheme();
  const daylightId = useId();
  const glowId = useId();

  const { getPoint, createCurve } = createSunPathGeometry(width, direction === 'rtl');
  const day = getSolarDay(now, period);
  const progress = getDayProgress(now, day);
  const sunriseProgress = getDayProgress(day.sunrise, day);
  const sun = {
    ...getPoint(progress),
    ...(now >= day.sunrise && now < day.maghrib ? DAY_SUN : NIGHT_SUN),
  };
  const height = SUN_PATH_HEIGHT + GLOW_MARGIN;

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={width} height={height} viewBox={`0 ${-GLOW_MARGIN} ${width} ${height}`}>
        <Defs>
          <LinearGradient id={daylightId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.text} stopOpacity={0.24} />
            <Stop offset={1} stopColor={colors.text} stopOpacity={0.02} />
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset={0.3} stopColor={sun.color} stopOpacity={0.6} />
            <Stop offset={0.6} stopColor={sun.color} stopOpacity={0.16} />
            <Stop offset={1} stopColor={sun.color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={createCurve(sunriseProgress, 1 - sunriseProgress)} fill={`url(#${daylightId})`} />
        <Path
          d={`M0 ${getPoint(sunriseProgress).y}H${width}`}
          stroke={colors.text}
          strokeOpacity={0.25}
        />
        <Path
          d={createCurve(progress, 1)}
          fill="none"
          stroke={colors.text}
          strokeOpacity={0.4}
          strokeWidth={1.5}
        />
        <Path d={createCurve(0, progress)} fill="none" stroke={colors.text} strokeWidth={2} />
        {listPrayerTimes(day).map(({ name, instant }) => {
          const { x, y } = getPoint(getDayProgress(instant, day));
          const fill = instant <= now ? colors.text : SKIES[period.previous.name].colors[1];
          return (
            <Circle
              key={name}
              cx={x}
              cy={y}
              r={4}
              fill={fill}
              stroke={colors.text}
              strokeWidth={1.5}
            />
          );
        })}
        <Circle cx={sun.x} cy={sun.y} r={sun.radius * GLOW_RATIO} fill={`url(#${glowId})`} />
        <Circle cx={sun.x} cy={sun.y} r={sun.radius} fill={sun.color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -GLOW_MARGIN },
});
