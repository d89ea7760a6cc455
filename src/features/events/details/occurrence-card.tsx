import { useLingui } from '@lingui/react/macro';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYER_ICONS } from '../../../components';
import { getOtherCalendar } from '../../../domain/calendar';
import { getCoveredDates, type Occurrence } from '../../../domain/events';
import { useFormatter } from '../../../i18n';
import { describeClockTimes, describePrayerStart } from '../../../i18n/events';
import { useSetting } from '../../../storage';
import { BrandCard, Icon, type IconGlyph, SPACING, Text } from '../../../ui';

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
      <DetailRow
        icon={CalendarDotsIcon}
        title={formatter.formatDateRange(firstDate, lastDate, calendar, {
          includesWeekday: firstDate === lastDate,
          includesYear: true,
        })}
        subtitle={formatter.formatDateRange(firstDate, lastDate, getOtherCalendar(calendar), {
          includesYear: true,
        })}
      />
      <DetailRow
        icon={time.kind === 'prayer' ? PRAYER_ICONS[time.prayer] : ClockIcon}
        title={
          time.kind === 'allDay'
            ? t`All day`
            : describeClockTimes(i18n, formatter, occurrence, { calendar })
        }
        subtitle={
          time.kind === 'prayer'
            ? describePrayerStart(i18n, formatter, time, occurrence.date)
            : null
        }
      />
    </BrandCard>
  );
}

interface DetailRowProps {
  icon: IconGlyph;
  title: string;
  subtitle: string | null;
}

function DetailRow({ icon, title, subtitle }: DetailRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon glyph={icon} color="accent" />
      <View style={styles.text}>
        <Text variant="bodyLarge" font="medium">
          {title}
        </Text>
        {subtitle !== null && (
          <Text variant="label" font="regular" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
