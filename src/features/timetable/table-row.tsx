import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { PRAYER_TIME_NAMES, type PrayerTimeName } from '../../domain/prayer';
import { SPACING } from '../../ui';

/** Limits the table's text, so that three times always fit on a line. */
export const MAX_TABLE_FONT_SCALE = 1.5;

// The narrowest window in which six times fit on one line at the default text size.
const MIN_SINGLE_LINE_WIDTH = 320;

interface TableRowProps extends Omit<ViewProps, 'children'> {
  dateCell: ReactNode;
  renderTimeCell: (name: PrayerTimeName) => ReactNode;
}

/** The columns that the header and the days share. With large text, the times take two lines. */
export function TableRow({ dateCell, renderTimeCell, style, ...props }: TableRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= MIN_SINGLE_LINE_WIDTH ? 6 : 3;
  return (
    <View style={[styles.row, style]} {...props}>
      <View style={styles.date}>{dateCell}</View>
      <View style={styles.times}>
        {PRAYER_TIME_NAMES.map((name) => (
          <View key={name} style={[styles.time, { width: `${Math.floor(100 / columnCount)}%` }]}>
            {renderTimeCell(name)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 10,
    paddingEnd: SPACING.xs,
    paddingVertical: 6,
  },
  date: { width: '21%' },
  times: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  time: { flexGrow: 1, alignItems: 'center' },
});
