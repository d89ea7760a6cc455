import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PRAYER_TIME_NAMES, type PrayerTimeName } from '../../domain/prayer';
import { SPACING } from '../../ui';
import { useTableLayout } from './use-table-layout';

interface TableRowProps extends Omit<ViewProps, 'children'> {
  dateCell: ReactNode;
  renderTimeCell: (name: PrayerTimeName) => ReactNode;
}

/** The columns that the header and the days share. */
export function TableRow({ dateCell, renderTimeCell, style, ...props }: TableRowProps): ReactNode {
  const { columnCount } = useTableLayout();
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
