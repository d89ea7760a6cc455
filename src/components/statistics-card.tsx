import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Card, createStylesHook, Row, RowGroup, SPACING, Text } from '../ui';

const MAX_COLUMN_FONT_SCALE = 1.2;
// The screen width that each value needs to fit on one line as a headline.
const MIN_HEADLINE_WIDTH = 120;

interface Statistic {
  label: string;
  value: string;
}

/** Labelled values side by side, or one per row when the system's text is large. */
export function StatisticsCard({ statistics }: { statistics: Statistic[] }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useSafeAreaFrame().width / statistics.length < MIN_HEADLINE_WIDTH * fontScale;
  if (fontScale > MAX_COLUMN_FONT_SCALE) {
    return (
      <RowGroup>
        {statistics.map(({ label, value }) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`}>
            <Row title={label}>
              <Text font="semibold">{value}</Text>
            </Row>
          </View>
        ))}
      </RowGroup>
    );
  }
  return (
    <Card style={styles.card}>
      {statistics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.column, index > 0 && styles.divided]}
        >
          <Text variant={isNarrow ? 'body' : 'headline'} font="semibold" isCentered>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', paddingVertical: SPACING.md },
  column: { flex: 1, paddingHorizontal: 2 },
  divided: { borderStartWidth: 1, borderColor: colors.border },
}));
