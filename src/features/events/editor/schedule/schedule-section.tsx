import { useLingui } from '@lingui/react/macro';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getDraftEndDate, movePattern } from '../../../../domain/events';
import { countDaysBetween, type IsoDate } from '../../../../domain/time';
import { useSetting } from '../../../../storage';
import { FieldError, RowGroup, SegmentedControl, SwitchRow } from '../../../../ui';
import { GroupPanel } from '../../group-panel';
import { DateRow } from '../../../../components/events';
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
  const startDate = firstOccurrence.date;
  const endDate = getDraftEndDate(draft, startDate);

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
            date={startDate}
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
          {kind === 'prayer' ? (
            <PrayerTimeRows form={form} />
          ) : (
            <DateRow
              icon={CalendarCheckIcon}
              title={t`End date`}
              date={endDate === startDate ? null : endDate}
              minimumDate={startDate}
              emptyOption={{ title: t`Same day`, onSelect: () => updateDraft({ endDayOffset: 0 }) }}
              onSelect={(date) => updateDraft({ endDayOffset: countDaysBetween(startDate, date) })}
              testID="end-date"
            />
          )}
        </RowGroup>
        {errors.longDuration !== undefined && <FieldError message={errors.longDuration} />}
      </View>
      <SpannedPrayerNote occurrence={firstOccurrence} />
    </>
  );
}
