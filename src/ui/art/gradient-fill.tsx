import { memo, type ReactNode, useId } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { BackdropSvg } from './backdrop-svg';

interface GradientFillProps {
  colors: readonly string[];
  /** From 0 (top) to 1 (bottom), one per color. Absent: evenly spaced. */
  offsets?: readonly number[];
}

/** A vertical gradient that fills its parent. */
export const GradientFill = memo(function GradientFill({
  colors,
  offsets,
}: GradientFillProps): ReactNode {
  const gradientId = useId();
  return (
    <BackdropSvg viewBox="0 0 1 1" preserveAspectRatio="none">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={offsets?.[index] ?? index / (colors.length - 1)}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${gradientId})`} />
    </BackdropSvg>
  );
});
