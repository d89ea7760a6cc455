import { useLingui } from '@lingui/react/macro';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYER_ICONS } from '../../../components';
import { getOtherCalendar } from '../../../domain/calendar';
import { getCoveredDates, type Occurrence } from '../../../domain/events';
import { useFormatter } from '../../../i18n';
import { describeOccurrenceTime } from '../../../i18n/events';
import { useSetting } from '../../../storage';
import { BrandCard, Icon, SPACING, Text } from '../../../ui';

/** The title, the dates in both calendars and the time. */
export function OccurrenceCard({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { i18n, t } = useLingui();
  const formatter = useFormatter();
  const calendar = useSetting('primaryCalendar');
  const { title, time } = occurrence.event;
  const { firstDate, lastDate } = getCoveredDates(occurrence);
  return (
    <BrandCard style={styles.card}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <View style={styles.row}>
        <Icon glyph={CalendarDotsIcon} color="accent" />
        <View style={styles.text}>
          <Text variant="bodyLarge" font="medium">
            {formatter.formatDateRange(firstDate, lastDate, calendar, {
              includesWeekday: firstDate === lastDate,
              includesYear: true,
            })}
          </Text>
          <Text variant="label" font="regular" color="textSecondary">
            {formatter.formatDateRange(firstDate, lastDate, getOtherCalendar(calendar), {
              includesYear: true,
            })}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Icon
          glyph={time.kind === 'prayer' ? PRAYER_ICONS[time.prayer] : ClockIcon}
          color="accent"
        />
        <Text variant="bodyLarge" font="medium" style={styles.text}>
          {time.kind === 'allDay'
            ? t`All day`
            : describeOccurrenceTime(i18n, formatter, occurrence, { calendar })}
        </Text>
      </View>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
