import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Moon } from '../../components/moon/moon-canvas';
import { getOtherCalendar } from '../../domain/calendar';
import { findNextMoonEvents, type MoonEvent } from '../../domain/moon';
import type { IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useSavedLocation, useSetting } from '../../storage';
import { ICON_SIZE, Row, RowGroup, SPACING, Text } from '../../ui';
import { PHASE_NAMES } from './phase-names';

const MIN_INLINE_WIDTH = 320;

/** The next new moon and full moon from `date` on. */
export const MoonEvents = memo(function MoonEvents({
  date,
  isSouthUp,
}: {
  date: IsoDate;
  isSouthUp: boolean;
}): ReactNode {
  const { timeZone } = useSavedLocation();
  return (
    <RowGroup>
      {findNextMoonEvents(date, timeZone).map((event) => (
        <EventRow key={event.phase} event={event} timeZone={timeZone} isSouthUp={isSouthUp} />
      ))}
    </RowGroup>
  );
});

interface EventRowProps {
  event: MoonEvent;
  timeZone: string;
  isSouthUp: boolean;
}

function EventRow({ event, timeZone, isSouthUp }: EventRowProps): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatTime, joinDetails } = useFormatter();
  const calendar = useSetting('primaryCalendar');
  const { width, fontScale } = useWindowDimensions();
  const isNew = event.phase === 'new';
  const appearance = { illuminatedFraction: isNew ? 0 : 1, isWaxing: isNew, isSouthUp };
  return (
    <View accessible style={styles.event} testID={`next-${event.phase}-moon`}>
      <Moon appearance={appearance} diameter={ICON_SIZE.large} />
      <View style={styles.row}>
        <Row title={t(PHASE_NAMES[event.phase])}>
          <View
            style={width < MIN_INLINE_WIDTH * fontScale ? styles.belowTitle : styles.besideTitle}
          >
            <Text font="medium">{formatDate(event.date, calendar)}</Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails([
                formatDate(event.date, getOtherCalendar(calendar)),
                formatTime(event.instant, timeZone),
              ])}
            </Text>
          </View>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg },
  row: { flex: 1 },
  belowTitle: { width: '100%' },
  besideTitle: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
});
