import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Circle, Defs, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import {
  HILLS_PATH,
  MOSQUE_COLORS,
  MOSQUE_HEIGHT,
  MOSQUE_PATH,
  MOSQUE_WINDOWS_PATH,
} from '../../components';
import { RADIUS, SIZE } from '../../ui';

// Continues behind the panel's rounded corners.
const GROUND_HEIGHT = RADIUS.sheet + 14;
// On a wider screen the scene is enlarged.
const MAX_SCENE_WIDTH = 480;
const COMPACT_SCALE = 0.5;
const CRESCENT_COLOR = '#FFF3D1';
const CRESCENT_PATH = 'M-9 -22A23.5 23.5 0 1 0 19 15A26 26 0 0 1 -9 -22Z';

interface MosqueSceneProps {
  hasCrescent: boolean;
  isCompact: boolean;
}

export function MosqueScene({ hasCrescent, isCompact }: MosqueSceneProps): ReactNode {
  const { width } = useSafeAreaFrame();
  const scale = isCompact ? COMPACT_SCALE : Math.max(width / MAX_SCENE_WIDTH, 1);
  const sceneWidth = width / scale;
  const sceneHeight = MOSQUE_HEIGHT + GROUND_HEIGHT / scale;
  return (
    <View style={styles.scene}>
      {hasCrescent && <Crescent />}
      <View aria-hidden style={styles.mosque}>
        <Svg
          width={width}
          height={sceneHeight * scale}
          viewBox={`${-sceneWidth / 2} ${-MOSQUE_HEIGHT} ${sceneWidth} ${sceneHeight}`}
        >
          <Path d={HILLS_PATH} fill={MOSQUE_COLORS.hills} opacity={0.5} />
          <Path d={MOSQUE_PATH} fill={MOSQUE_COLORS.silhouette} />
          <Path d={MOSQUE_WINDOWS_PATH} fill={MOSQUE_COLORS.windows} />
          <Path
            d={`M${-sceneWidth / 2} -1h${sceneWidth}V${sceneHeight}h${-sceneWidth}Z`}
            fill={MOSQUE_COLORS.silhouette}
          />
        </Svg>
      </View>
    </View>
  );
}

function Crescent(): ReactNode {
  const glowId = useId();
  return (
    <View aria-hidden style={styles.crescent}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={CRESCENT_COLOR} stopOpacity={0.2} />
            <Stop offset={1} stopColor={CRESCENT_COLOR} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={-6} cy={6} r={44} fill={`url(#${glowId})`} />
        <Path d={CRESCENT_PATH} fill={CRESCENT_COLOR} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: SIZE.touchTarget },
  mosque: { marginBottom: -RADIUS.sheet },
  crescent: {
    position: 'absolute',
    top: '12%',
    start: '26%',
    height: '25%',
    maxHeight: 140,
    aspectRatio: 1,
  },
});
