import { useLingui } from '@lingui/react/macro';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { CalendarSwitch, DateRow, useToday } from '../../../../components';
import { dependsOnCalendar } from '../../../../domain/events';
import { useFormatter } from '../../../../i18n';
import { describeRecurrence } from '../../../../i18n/events';
import { usePhoneTimeZone } from '../../../../storage';
import { FieldError, LinkRow, RowGroup, useSheetState } from '../../../../ui';
import { GroupPanel } from '../../group-panel';
import { NextDates } from '../../next-dates';
import { PickerSheet } from '../picker-sheet';
import type { FormSectionProps } from '../use-event-form';
import { RecurrencePicker } from './recurrence-picker';

export function RecurrenceSection({ form }: FormSectionProps): ReactNode {
  const { i18n, t } = useLingui();
  const formatter = useFormatter();
  const today = useToday(usePhoneTimeZone());
  const [sheet, openSheet] = useSheetState();
  const { draft, errors, updateDraft } = form;
  const { event, date: startDate } = form.firstOccurrence;
  // These rows lie under the picker while the pattern changes.
  const pattern = useDeferredValue(draft.pattern);
  const summary = describeRecurrence(i18n, formatter, event);
  return (
    <View>
      <RowGroup>
        <LinkRow
          icon={RepeatIcon}
          title={t`Repeat`}
          value={summary}
          onPress={openSheet}
          testID="repeat"
        />
        {pattern && (
          <GroupPanel>
            {dependsOnCalendar(pattern) && (
              <CalendarSwitch
                calendar={draft.calendar}
                onChange={(calendar) => updateDraft({ calendar })}
              />
            )}
            <NextDates event={event} date={startDate > today ? startDate : today} />
          </GroupPanel>
        )}
        {pattern && (
          <DateRow
            icon={FlagIcon}
            title={t`Repeat until`}
            date={draft.untilDate}
            minimumDate={startDate}
            emptyOption={{
              title: t`No end date`,
              onSelect: () => updateDraft({ untilDate: null }),
            }}
            onSelect={(untilDate) => updateDraft({ untilDate })}
            testID="until-date"
          />
        )}
      </RowGroup>
      {errors.untilBeforeStart !== undefined && <FieldError message={errors.untilBeforeStart} />}
      <PickerSheet {...sheet} title={t`Repeat`} summary={summary}>
        <RecurrencePicker form={form} />
      </PickerSheet>
    </View>
  );
}
