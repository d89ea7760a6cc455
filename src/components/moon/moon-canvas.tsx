import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MoonAppearance } from '../../domain/moon';
import { Deferred } from '../../ui';
import { drawMoon } from './draw-moon';
import { MOON_GLOW_RATIO } from './moon-shader';

interface MoonRowProps {
  /** From left to right in both layout directions, each centered in an equal share of `width`. */
  appearances: MoonAppearance[];
  diameter: number;
  width: number;
}

/** Decorative moons that share one canvas, since each canvas is a native surface. */
export function MoonRow({ appearances, diameter, width }: MoonRowProps): ReactNode {
  const height = Math.ceil(diameter * MOON_GLOW_RATIO);
  // The text around a moon does not wait for its drawing.
  const drawnAppearances = useDeferredValue(appearances);
  return (
    <View aria-hidden style={[styles.drawing, { width, height }]}>
      <Deferred>
        <MoonCanvas
          appearances={drawnAppearances}
          diameter={diameter}
          width={width}
          height={height}
        />
      </Deferred>
    </View>
  );
}

function MoonCanvas({
  appearances,
  diameter,
  width,
  height,
}: MoonRowProps & { height: number }): ReactNode {
  const picture = useMemo(
    () =>
      createPicture(
        (canvas) => {
          appearances.forEach((appearance, index) => {
            const centerX = ((index + 0.5) * width) / appearances.length;
            drawMoon(canvas, appearance, { centerX, centerY: height / 2, radius: diameter / 2 });
          });
        },
        { width, height },
      ),
    [appearances, diameter, width, height],
  );
  return (
    <Canvas style={{ width, height }}>
      <Picture picture={picture} />
    </Canvas>
  );
}

/** One decorative moon. Its layout size is `diameter`, which the glow overflows. */
export const Moon = memo(function Moon({
  appearance,
  diameter,
}: {
  appearance: MoonAppearance;
  diameter: number;
}): ReactNode {
  const width = Math.ceil(diameter * MOON_GLOW_RATIO);
  return (
    <View style={{ width, height: width, margin: (diameter - width) / 2 }}>
      <MoonRow appearances={[appearance]} diameter={diameter} width={width} />
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
