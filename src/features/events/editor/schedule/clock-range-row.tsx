import { useLingui } from '@lingui/react/macro';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { type ReactNode, useState } from 'react';

import { createClockRange, getClockRangeMinutes, isOvernight } from '../../../../domain/events';
import { useFormatter } from '../../../../i18n';
import { describeOccurrenceTime } from '../../../../i18n/events';
import { useSetting } from '../../../../storage';
import { Chip, Row, SegmentedControl, Text, useSheetState } from '../../../../ui';
import { ChipList } from '../chip-list';
import { PickerSheet } from '../picker-sheet';
import type { FormSectionProps } from '../use-event-form';
import { TimePicker } from './time-picker';

type Bound = 'start' | 'end';

export function ClockRangeRow({ form }: FormSectionProps): ReactNode {
  const { i18n, t } = useLingui();
  const formatter = useFormatter();
  const calendar = useSetting('primaryCalendar');
  const [sheet, openSheet] = useSheetState();
  const [bound, setBound] = useState<Bound>('start');
  const { draft, firstOccurrence, updateDraft } = form;
  const startTime = formatter.formatMinuteOfDay(draft.startMinuteOfDay);
  const endTime = formatter.formatMinuteOfDay(draft.endMinuteOfDay);
  const timeRange = describeOccurrenceTime(i18n, formatter, firstOccurrence, { calendar });
  const overnightNote = isOvernight(draft) ? t`Ends the next day` : undefined;

  function editBound(selectedBound: Bound): void {
    setBound(selectedBound);
    openSheet();
  }

  function selectTime(minuteOfDay: number): void {
    // A new start keeps the duration.
    updateDraft(
      bound === 'start'
        ? createClockRange(minuteOfDay, getClockRangeMinutes(draft))
        : { endMinuteOfDay: minuteOfDay },
    );
  }

  return (
    <>
      <Row icon={ClockIcon} title={t`Time`} subtitle={overnightNote}>
        <ChipList>
          <Chip
            title={startTime}
            label={t`Starts at ${startTime}`}
            onPress={() => editBound('start')}
            testID="start-time"
          />
          <Text aria-hidden color="textSecondary">
            –
          </Text>
          <Chip title={endTime} label={t`Ends at ${endTime}`} onPress={() => editBound('end')} />
        </ChipList>
      </Row>
      <PickerSheet
        {...sheet}
        title={t`Time`}
        summary={overnightNote ? formatter.joinDetails([timeRange, overnightNote]) : timeRange}
      >
        <SegmentedControl
          label={t`Time`}
          options={[
            { value: 'start', title: t`Start` },
            { value: 'end', title: t`End` },
          ]}
          selectedValue={bound}
          onSelect={setBound}
        />
        <TimePicker minuteOfDay={draft[`${bound}MinuteOfDay`]} onChange={selectTime} />
      </PickerSheet>
    </>
  );
}
