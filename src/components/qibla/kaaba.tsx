import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { BRAND_COLORS } from '../../ui';

// An isometric view in a 100 × 100 view box, from back to front.
const PARTS = {
  roof: { path: 'M50 4L91 22L50 40L9 22Z', color: '#4A4A50' },
  roofInterior: { path: 'M50 8.5L81 22L50 35.5L19 22Z', color: '#3A3A40' },
  shadedWall: { path: 'M9 22L50 40V96L9 78Z', color: '#111114' },
  litWall: { path: 'M91 22L50 40V96L91 78Z', color: '#26262B' },
  shadedBand: { path: 'M9 33L50 51V58L9 40Z', color: '#C49A45' },
  litBand: { path: 'M91 33L50 51V58L91 40Z', color: BRAND_COLORS.gold },
  door: { path: 'M58 63.5L70 58.2V79.2L58 84.5Z', color: BRAND_COLORS.gold },
  shadedBase: { path: 'M9 75L50 93V97L9 79Z', color: '#B9B4A6' },
  litBase: { path: 'M91 75L50 93V97L91 79Z', color: '#DAD5C6' },
};

/** A decorative drawing of the Kaaba. It is black, so it needs a light or colored background. */
export const Kaaba = memo(function Kaaba({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg viewBox="0 0 100 100" width={size} height={size}>
        {Object.entries(PARTS).map(([name, { path, color }]) => (
          <Path key={name} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
});
