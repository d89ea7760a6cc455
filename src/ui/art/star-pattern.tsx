import { memo, type ReactNode, useId } from 'react';
import { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../theme/theme';
import { BackdropSvg } from './backdrop-svg';
import { createStarPatternPath } from './star-path';

const TILE_SIZE = 49;
const WIDTH = 8 * TILE_SIZE;
const HEIGHT = 7 * TILE_SIZE;
const PATTERN_PATH = createStarPatternPath(WIDTH, HEIGHT, TILE_SIZE);

/** The star lattice over its parent. It fades out from the top corner at the layout's end. */
export const StarPattern = memo(function StarPattern({
  color,
  opacity,
}: {
  color: string;
  opacity: number;
}): ReactNode {
  const gradientId = useId();
  const centerX = useTheme().direction === 'rtl' ? 0 : WIDTH;
  return (
    <BackdropSvg viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={centerX}
          cy={0}
          fx={centerX}
          fy={0}
          r={HEIGHT}
        >
          <Stop offset={0.3} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={PATTERN_PATH} fill="none" stroke={`url(#${gradientId})`} />
    </BackdropSvg>
  );
});
