import type { ReactNode } from 'react';
import { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { HILLS_PATH, MOSQUE_PATH, MOSQUE_WINDOWS_PATH } from '../../src/components';
import { createRange } from '../../src/domain/math';
import { BackdropSvg } from '../../src/ui';

// The origin is the middle of the horizon. Negative y is up.
const EXTENT = 420;

const PAVING_PATH = [
  ...createRange(41).map((index) => `M${(index - 20) * 22} 26L${(index - 20) * 150} ${EXTENT}`),
  ...createRange(9).map((index) => `M${-EXTENT} ${26 + 6 * index ** 2}H${EXTENT}`),
].join('');

const ARCADE_PATH = createRange(36)
  .map((index) => `M${index * 24 - EXTENT - 7} 26v-10q0 -7 7 -10q7 3 7 10v10Z`)
  .join('');

const FROND_PATH = 'M0 0Q34 -30 82 6Q40 -12 0 0Z';
const FROND_ANGLES = [-72, -46, -20, 6, 34];

/** Returns the full-width band between the horizon and `y`. */
function createBandPath(y: number): string {
  return `M${-EXTENT} 0H${EXTENT}V${y}H${-EXTENT}Z`;
}

function Palm({ transform }: { transform: string }): ReactNode {
  const fronds = FROND_ANGLES.map((angle) => (
    <Path key={angle} d={FROND_PATH} transform={`rotate(${angle})`} />
  ));
  return (
    <G transform={transform}>
      <Path d="M-7 0L-70 150h24L7 0Z" fill="#3B2A1E" opacity={0.14} />
      <Path d="M-7 0Q-8 -110 10 -220h6Q2 -110 7 0Z" fill="#5A4030" />
      <G transform="translate(13 -220)" fill="#35523A">
        {fronds}
        <G transform="scale(-1 1)" fill="#2A4431">
          {fronds}
        </G>
      </G>
    </G>
  );
}

/** What the simulated camera sees: a terrace in the late afternoon. */
export function CameraScene(): ReactNode {
  const size = 2 * EXTENT;
  return (
    <BackdropSvg
      viewBox={`${-EXTENT} ${-EXTENT} ${size} ${size}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <LinearGradient id="scene-sky" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#2F6BA8" />
          <Stop offset={0.6} stopColor="#8FB7D4" />
          <Stop offset={1} stopColor="#F7D6A4" />
        </LinearGradient>
        <LinearGradient id="scene-ground" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#E6C9A0" />
          <Stop offset={1} stopColor="#8F6F52" />
        </LinearGradient>
        <RadialGradient id="scene-sun">
          <Stop offset={0.08} stopColor="#FFFBEA" />
          <Stop offset={0.2} stopColor="#FFEFC2" stopOpacity={0.55} />
          <Stop offset={1} stopColor="#FFE2A8" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={createBandPath(-EXTENT)} fill="url(#scene-sky)" />
      <Circle cx={120} cy={-110} r={170} fill="url(#scene-sun)" />
      <Path d={HILLS_PATH} fill="#B9A5A2" opacity={0.7} />
      <G transform="translate(-112 0) scale(0.56)">
        <Path d={MOSQUE_PATH} fill="#96807C" />
        <Path d={MOSQUE_WINDOWS_PATH} fill="#74605F" />
      </G>
      <Path d={createBandPath(EXTENT)} fill="url(#scene-ground)" />
      <Path d={createBandPath(26)} fill="#C8A57E" />
      <Path d={ARCADE_PATH} fill="#8A6A4E" />
      <Path d={PAVING_PATH} stroke="#5E4630" strokeOpacity={0.22} />
      <Palm transform="translate(-182 70) scale(1.15)" />
      <Palm transform="translate(172 46) scale(0.85)" />
    </BackdropSvg>
  );
}
