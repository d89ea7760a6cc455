import { useLingui } from '@lingui/react/macro';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import type { ReactNode } from 'react';

import { DualDate } from '../../../components';
import { resolveDateFields } from '../../../domain/calendar';
import { dependsOnCalendar, getReminderInstant, type Occurrence } from '../../../domain/events';
import { useFormatter } from '../../../i18n';
import { describeLeadTime, describeRecurrence } from '../../../i18n/events';
import { usePhoneTimeZone, useSetting } from '../../../storage';
import { Card, Row, RowGroup, Text } from '../../../ui';
import { DeliveryBanner } from '../../alerts';
import { GroupPanel } from '../group-panel';
import { NextDates } from '../next-dates';

interface EventPropertiesProps {
  occurrence: Occurrence;
}

/** The recurrence, the reminders and the notes, each only if the event has it. */
export function EventProperties({ occurrence }: EventPropertiesProps): ReactNode {
  const { recurrence, reminderMinutes, notes } = occurrence.event;
  return (
    <>
      {notes !== '' && (
        <Card>
          <GroupPanel>
            <Text selectable>{notes}</Text>
          </GroupPanel>
        </Card>
      )}
      {recurrence && <RecurrenceGroup occurrence={occurrence} />}
      {reminderMinutes.length > 0 && (
        <>
          <ReminderGroup occurrence={occurrence} />
          <DeliveryBanner />
        </>
      )}
    </>
  );
}

function RecurrenceGroup({ occurrence: { event, date } }: EventPropertiesProps): ReactNode {
  const { i18n, t } = useLingui();
  const formatter = useFormatter();
  const { hijriAdjustmentDays } = useSetting('prayer');
  const until = event.recurrence?.until;
  const calendarNote =
    event.calendar === 'hijri' ? t`By the Hijri calendar` : t`By the Gregorian calendar`;
  return (
    <RowGroup>
      <Row
        icon={RepeatIcon}
        title={describeRecurrence(i18n, formatter, event)}
        subtitle={dependsOnCalendar(event.recurrence) ? calendarNote : undefined}
      />
      {until && (
        <Row icon={FlagIcon} title={t`Repeat until`}>
          <DualDate date={resolveDateFields(until, event.calendar, hijriAdjustmentDays)} />
        </Row>
      )}
      <GroupPanel>
        <NextDates event={event} date={date} />
      </GroupPanel>
    </RowGroup>
  );
}

function ReminderGroup({ occurrence }: EventPropertiesProps): ReactNode {
  const { i18n } = useLingui();
  const formatter = useFormatter();
  const timeZone = usePhoneTimeZone();
  const { time, reminderMinutes } = occurrence.event;
  return (
    <RowGroup>
      {reminderMinutes.map((minutesBefore) => (
        <Row
          key={minutesBefore}
          icon={BellIcon}
          title={describeLeadTime(i18n, formatter, minutesBefore, time.kind === 'allDay')}
        >
          <Text color="textSecondary">
            {formatter.formatTime(
              getReminderInstant(occurrence, minutesBefore, timeZone),
              timeZone,
            )}
          </Text>
        </Row>
      ))}
    </RowGroup>
  );
}
