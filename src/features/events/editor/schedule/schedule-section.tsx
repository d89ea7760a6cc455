import { useLingui } from '@lingui/react/macro';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateRow } from '../../../../components';
import { movePattern } from '../../../../domain/events';
import { addDays, countDaysBetween, type IsoDate } from '../../../../domain/time';
import { useSetting } from '../../../../storage';
import { FieldError, RowGroup, SegmentedControl, SwitchRow } from '../../../../ui';
import { GroupPanel } from '../../group-panel';
import type { FormSectionProps } from '../use-event-form';
import { ClockRangeRow } from './clock-range-row';
import { PrayerTimeRows } from './prayer-time-rows';
import { SpannedPrayerNote } from './spanned-prayer-note';

/** The dates and the time. */
export function ScheduleSection({ form }: FormSectionProps): ReactNode {
  const { t } = useLingui();
  const { hijriAdjustmentDays } = useSetting('prayer');
  const { draft, firstOccurrence, errors, updateDraft } = form;
  const { kind } = firstOccurrence.event.time;

  function selectStartDate(date: IsoDate): void {
    const anchor = { date, calendar: draft.calendar, hijriAdjustmentDays };
    updateDraft({ date, pattern: draft.pattern && movePattern(draft.pattern, anchor) });
  }

  return (
    <>
      <View>
        <RowGroup>
          <DateRow
            icon={CalendarDotsIcon}
            title={draft.pattern ? t`First date` : t`Date`}
            date={firstOccurrence.date}
            onSelect={selectStartDate}
            testID="start-date"
          />
          <SwitchRow
            icon={SunIcon}
            title={t`All day`}
            isOn={draft.isAllDay}
            onChange={(isAllDay) => updateDraft({ isAllDay })}
          />
          {kind !== 'allDay' && (
            <GroupPanel>
              <SegmentedControl
                label={t`Start`}
                options={[
                  { value: 'fixed', title: t`At a time` },
                  { value: 'prayer', title: t`Around a prayer` },
                ]}
                selectedValue={draft.timeKind}
                onSelect={(timeKind) => updateDraft({ timeKind })}
              />
            </GroupPanel>
          )}
          {kind === 'fixed' && <ClockRangeRow form={form} />}
          {kind === 'prayer' ? <PrayerTimeRows form={form} /> : <EndDateRow form={form} />}
        </RowGroup>
        {errors.longDuration !== undefined && <FieldError message={errors.longDuration} />}
      </View>
      <SpannedPrayerNote occurrence={firstOccurrence} />
    </>
  );
}

function EndDateRow({
  form: { draft, firstOccurrence, updateDraft },
}: FormSectionProps): ReactNode {
  const { t } = useLingui();
  const startDate = firstOccurrence.date;
  const minimumDayOffset = !draft.isAllDay && draft.endMinuteOfDay < draft.startMinuteOfDay ? 1 : 0;
  const dayOffset = Math.max(draft.endDayOffset, minimumDayOffset);
  const sameDayOption = {
    title: t`Same day`,
    onSelect: (): void => updateDraft({ endDayOffset: 0 }),
  };
  return (
    <DateRow
      icon={CalendarCheckIcon}
      title={t`End date`}
      date={dayOffset === 0 ? null : addDays(startDate, dayOffset)}
      minimumDate={addDays(startDate, minimumDayOffset)}
      emptyOption={minimumDayOffset === 0 ? sameDayOption : undefined}
      onSelect={(date) => updateDraft({ endDayOffset: countDaysBetween(startDate, date) })}
      testID="end-date"
    />
  );
}
