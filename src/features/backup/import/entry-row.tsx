import { useLingui } from '@lingui/react/macro';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveDateFields } from '../../../domain/calendar';
import { createOccurrence } from '../../../domain/events';
import type { AddedEntry, ImportEntry } from '../../../domain/icalendar';
import { getElement } from '../../../domain/math';
import { convertToEpochDay } from '../../../domain/time';
import { useFormatter } from '../../../i18n';
import { describeOccurrenceTime } from '../../../i18n/events';
import { useExpansionContext } from '../../../storage';
import { ICON_SIZE, Row, SPACING, Text } from '../../../ui';
import { describeChange, SKIP_MESSAGES } from './import-messages';

/** The Gregorian date is first, since the user compares it with the other calendar. */
function AddedRow({ entry: { title, events, changes } }: { entry: AddedEntry }): ReactNode {
  const { i18n } = useLingui();
  const formatter = useFormatter();
  const context = useExpansionContext();
  const event = getElement(events, 0);
  const date = resolveDateFields(event.start, event.calendar, context.hijriAdjustmentDays);
  const occurrence = createOccurrence(event, convertToEpochDay(date), context);
  const dates = formatter.joinDetails([
    formatter.formatDate(date, 'gregorian', { includesYear: true }),
    formatter.formatDate(date, 'hijri', { includesYear: true }),
  ]);
  const time = describeOccurrenceTime(i18n, formatter, occurrence, { calendar: 'gregorian' });
  const isSeries = events.length > 1 || event.recurrence !== null;
  return (
    <View accessible>
      <Row
        icon={isSeries ? RepeatIcon : CalendarBlankIcon}
        iconColor={changes.length > 0 ? 'accent' : 'primary'}
        title={title}
        subtitle={`${dates}\n${time}`}
      />
      {changes.length > 0 && (
        <Text variant="caption" color="accent" style={styles.changes}>
          {changes.map((change) => i18n.t(describeChange(change, formatter))).join(' ')}
        </Text>
      )}
    </View>
  );
}

export function EntryRow({ entry }: { entry: ImportEntry }): ReactNode {
  const { t } = useLingui();
  switch (entry.status) {
    case 'added':
      return <AddedRow entry={entry} />;
    case 'skipped':
      return (
        <Row
          icon={ProhibitIcon}
          iconColor="danger"
          title={entry.title}
          subtitle={t(SKIP_MESSAGES[entry.reason])}
        />
      );
    case 'duplicate':
      return <Row icon={CheckIcon} iconColor="textSecondary" title={entry.title} />;
  }
}

const styles = StyleSheet.create({
  // Aligned with the row's text.
  changes: {
    marginTop: -SPACING.sm,
    paddingStart: SPACING.lg + ICON_SIZE.medium + SPACING.md,
    paddingEnd: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
