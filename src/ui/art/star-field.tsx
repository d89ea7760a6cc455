import { memo, type ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { BackdropSvg } from './backdrop-svg';
import { createStarField } from './star-positions';

// Positions are percentages of the parent.
const STARS = createStarField(100, 72, 64);

/** Night stars over its parent, fading toward the horizon. */
export const StarField = memo(function StarField(): ReactNode {
  return (
    <BackdropSvg>
      {STARS.map(({ x, y, radius, opacity }, index) => (
        <Circle key={index} cx={`${x}%`} cy={`${y}%`} r={radius} fill="white" opacity={opacity} />
      ))}
    </BackdropSvg>
  );
});
