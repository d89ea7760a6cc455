import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { BackdropSvg, BRAND_COLORS, COLOR_SCHEMES, createStarPath } from '../../ui';
import { Kaaba } from '../qibla/kaaba';

const KAABA_SIZE_RATIO = 0.44;

/** The Kaaba on a paper star with a gold edge. It is decorative, and the same in every scheme. */
export const KaabaEmblem = memo(function KaabaEmblem({ size }: { size: number }): ReactNode {
  return (
    <View style={[styles.emblem, { width: size, height: size }]}>
      <BackdropSvg viewBox="0 0 100 100">
        <Path d={createStarPath(50, 50, 50)} fill={BRAND_COLORS.gold} />
        <Path d={createStarPath(50, 50, 45)} fill={COLOR_SCHEMES.light.background} />
      </BackdropSvg>
      <Kaaba size={size * KAABA_SIZE_RATIO} />
    </View>
  );
});

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
});
