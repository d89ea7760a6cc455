import { useLingui } from '@lingui/react/macro';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';

import { ALL_DAY_REMINDER_MINUTE_OF_DAY, MAX_REMINDER_COUNT } from '../../../../domain/events';
import { useFormatter } from '../../../../i18n';
import { describeLeadTime } from '../../../../i18n/events';
import { Chip, Row, RowGroup, Sheet, useSheetState } from '../../../../ui';
import { DeliveryBanner } from '../../../alerts';
import { GroupPanel } from '../../group-panel';
import { ChipList } from '../chip-list';
import type { FormSectionProps } from '../use-event-form';
import { ReminderPicker } from './reminder-picker';

export function ReminderSection({ form: { draft, updateDraft } }: FormSectionProps): ReactNode {
  const { i18n, t } = useLingui();
  const formatter = useFormatter();
  const [sheet, openSheet] = useSheetState();
  const { reminderMinutes, isAllDay } = draft;
  const time = formatter.formatMinuteOfDay(ALL_DAY_REMINDER_MINUTE_OF_DAY);
  const canAddReminder = reminderMinutes.length < MAX_REMINDER_COUNT;

  function addReminder(minutesBefore: number): void {
    // The sheet still takes presses while it closes.
    if (canAddReminder && !reminderMinutes.includes(minutesBefore)) {
      const minuteCounts = [...reminderMinutes, minutesBefore];
      updateDraft({ reminderMinutes: minuteCounts.sort((first, second) => first - second) });
    }
    sheet.onClose();
  }

  function removeReminder(minutesBefore: number): void {
    updateDraft({ reminderMinutes: reminderMinutes.filter((value) => value !== minutesBefore) });
  }

  const chips = reminderMinutes.map((minutesBefore) => {
    const leadTime = describeLeadTime(i18n, formatter, minutesBefore, isAllDay);
    return (
      <Chip
        key={minutesBefore}
        title={leadTime}
        label={t`Remove the reminder: ${leadTime}`}
        icon={XIcon}
        isSelected
        onPress={() => removeReminder(minutesBefore)}
      />
    );
  });

  return (
    <>
      <RowGroup>
        <Row
          icon={BellIcon}
          title={t`Reminders`}
          subtitle={isAllDay ? t`Counted back from ${time}` : undefined}
        >
          {canAddReminder && (
            <ChipList>
              <Chip
                title={t`Add`}
                label={t`Add a reminder`}
                icon={PlusIcon}
                onPress={openSheet}
                testID="add-reminder"
              />
            </ChipList>
          )}
        </Row>
        {chips.length > 0 && (
          <GroupPanel>
            <ChipList>{chips}</ChipList>
          </GroupPanel>
        )}
      </RowGroup>
      {chips.length > 0 && <DeliveryBanner />}
      <Sheet {...sheet} title={t`Add a reminder`}>
        <ReminderPicker
          isAllDay={isAllDay}
          selectedMinutes={reminderMinutes}
          onSelect={addReminder}
          onDeselect={removeReminder}
        />
      </Sheet>
    </>
  );
}
