import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '../../components';
import { getOtherCalendar, isYearAmbiguous } from '../../domain/calendar';
import { listNextOccurrences, type Occurrence } from '../../domain/events';
import { addDays } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useExpansionContext, useSetting } from '../../storage';
import { createStylesHook, RADIUS, SPACING, Text } from '../../ui';

const DATE_COUNT = 3;

/** The next three dates of the series after `date`, in both calendars. */
export function NextDates({ event, date }: Pick<Occurrence, 'event' | 'date'>): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const context = useExpansionContext();
  const today = useToday(context.timeZone);
  const calendar = useSetting('primaryCalendar');
  const dates = listNextOccurrences(event, addDays(date, 1), DATE_COUNT, context).map(
    (occurrence) => occurrence.date,
  );
  const includesYear = dates.some((nextDate) => isYearAmbiguous(nextDate, today));
  return (
    <View style={styles.section}>
      <Text variant="caption" color="textSecondary">
        {dates.length > 0 ? t`Next dates` : t`The series has no later dates.`}
      </Text>
      <View style={styles.dates}>
        {dates.map((nextDate) => (
          <View key={nextDate} accessible style={styles.date} testID="next-date">
            <Text variant="caption" font="semibold" isCentered>
              {formatDate(nextDate, calendar, { includesYear })}
            </Text>
            <Text variant="caption" color="textSecondary" isCentered>
              {formatDate(nextDate, getOtherCalendar(calendar), { includesYear })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: SPACING.xs },
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  date: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
