import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PRAYER_TIME_NAMES, type PrayerTimeName } from '../../domain/prayer';
import { useFormatter } from '../../i18n';
import { SPACING } from '../../ui';
import { useTableLayout } from './use-table-layout';

/** By the number of times on a line. Arabic weekday names have no abbreviation. */
const DATE_WIDTHS = { ar: { 3: '29%', 6: '21%' }, en: { 3: '27%', 6: '18%' } } as const;

interface TableRowProps extends Omit<ViewProps, 'children'> {
  dateCell: ReactNode;
  renderTimeCell: (name: PrayerTimeName) => ReactNode;
}

/** The columns that the header and the days share. */
export function TableRow({ dateCell, renderTimeCell, style, ...props }: TableRowProps): ReactNode {
  const { language } = useFormatter();
  const { columnCount } = useTableLayout();
  return (
    <View style={[styles.row, style]} {...props}>
      <View style={{ width: DATE_WIDTHS[language][columnCount] }}>{dateCell}</View>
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
  times: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  time: { flexGrow: 1, alignItems: 'center' },
});
