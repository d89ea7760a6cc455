import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOtherCalendar } from '../../domain/calendar';
import { findCommonRound, type MatchDay } from '../../domain/football';
import type { IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useSetting } from '../../storage';
import { SPACING, Text } from '../../ui';

/** Returns "Thursday, 13 Sha’ban · 21 January", with the primary calendar first. */
export function useMatchDateText(date: IsoDate): string {
  const { formatDate, joinDetails } = useFormatter();
  const calendar = useSetting('primaryCalendar');
  return joinDetails([
    formatDate(date, calendar, { includesWeekday: true }),
    formatDate(date, getOtherCalendar(calendar)),
  ]);
}

export function DayHeading({ day }: { day: MatchDay }): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const dateText = useMatchDateText(day.date);
  const round = findCommonRound(day);
  const roundNumber = round === null ? null : formatNumber(round);
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="caption"
        font="semibold"
        color="textSecondary"
        style={styles.date}
      >
        {dateText}
      </Text>
      {roundNumber !== null && (
        <Text variant="caption" color="textSecondary">{t`Round ${roundNumber}`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  date: { flexGrow: 1, flexShrink: 1 },
});
