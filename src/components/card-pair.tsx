import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../ui';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.4;

/** Two cards of equal size side by side, or stacked when the system's text is large. */
export function CardPair({ children }: { children: ReactNode }): ReactNode {
  const isSideBySide = useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={[styles.pair, isSideBySide && styles.row]}>
      {Children.map(children, (card) => (
        <View style={isSideBySide && styles.column}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
