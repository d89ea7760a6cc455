import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getOtherCalendar } from '../../domain/calendar';
import type { IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useSetting } from '../../storage';
import { Text } from '../../ui';

const MIN_INLINE_WIDTH = 360;

/** A date in the primary calendar above the other, for the end of a `Row`. */
export function DualDate({ date }: { date: IsoDate }): ReactNode {
  const { formatDate } = useFormatter();
  const calendar = useSetting('primaryCalendar');
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={width < MIN_INLINE_WIDTH * fontScale ? styles.belowTitle : styles.besideTitle}>
      <Text font="medium">{formatDate(date, calendar, { includesYear: true })}</Text>
      <Text variant="caption" color="textSecondary">
        {formatDate(date, getOtherCalendar(calendar), {
          includesWeekday: true,
          includesYear: true,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  belowTitle: { width: '100%' },
  besideTitle: { flexShrink: 1, alignItems: 'flex-end' },
});
