import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg, type SvgProps } from 'react-native-svg';

/** A decorative drawing that fills its parent. A `viewBox` is scaled to cover it, from the top. */
export function BackdropSvg(props: SvgProps): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width="100%" height="100%" preserveAspectRatio="xMidYMin slice" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
});
