import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { getOtherCalendar } from '../../domain/calendar';
import { getOccurrencePath, getWallDate, type Occurrence } from '../../domain/events';
import type { IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { describeOccurrenceTime } from '../../i18n/events';
import { useSetting } from '../../storage';
import {
  createStylesHook,
  Icon,
  ICON_SIZE,
  RADIUS,
  SIZE,
  SPACING,
  Text,
  Touchable,
} from '../../ui';

interface OccurrenceRowProps {
  occurrence: Occurrence;
  /** The day under which the row is listed. */
  date?: IsoDate;
  /** Adds the start date in both calendars, for a list that covers many days. */
  showsDate?: boolean;
}

/** A row for a `RowGroup`. It opens the occurrence's details. */
export function OccurrenceRow({ occurrence, date, showsDate }: OccurrenceRowProps): ReactNode {
  const { i18n, t } = useLingui();
  const formatter = useFormatter();
  // Deferred, since a change renders every row of a list again.
  const calendar = useDeferredValue(useSetting('primaryCalendar'));
  const styles = useStyles();
  const { id, title, recurrence, reminderMinutes } = occurrence.event;
  const hasReminder = reminderMinutes.length > 0;
  const startDates = [calendar, getOtherCalendar(calendar)].map((dateCalendar) =>
    formatter.formatDate(getWallDate(occurrence.startWallMinute), dateCalendar, {
      includesYear: true,
    }),
  );
  const time = describeOccurrenceTime(i18n, formatter, occurrence, { calendar, date });
  const captions = showsDate ? [formatter.joinDetails(startDates), time] : [time];
  const labelParts = [
    title,
    ...captions,
    recurrence && t`repeats`,
    hasReminder && t`has a reminder`,
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.push(getOccurrencePath(occurrence))}
      style={styles.row}
      testID={`event-${id}`}
    >
      <View style={styles.bar} />
      <View style={styles.text}>
        <Text font="medium">{title}</Text>
        {captions.map((caption) => (
          <Text key={caption} variant="caption" color="textSecondary">
            {caption}
          </Text>
        ))}
      </View>
      {recurrence && <Icon glyph={RepeatIcon} color="textSecondary" size={ICON_SIZE.small} />}
      {hasReminder && <Icon glyph={BellIcon} color="textSecondary" size={ICON_SIZE.small} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  bar: {
    width: 4,
    alignSelf: 'stretch',
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  text: { flex: 1, paddingStart: SPACING.xs, paddingVertical: 2 },
}));
