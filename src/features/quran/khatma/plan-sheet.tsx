import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { DatePicker, useToday } from '../../../components';
import { getOtherCalendar } from '../../../domain/calendar';
import {
  createKhatma,
  findRamadanEnd,
  getKhatmaProgress,
  type Khatma,
  rescheduleKhatma,
} from '../../../domain/quran';
import { addDays, type IsoDate } from '../../../domain/time';
import { useFormatter } from '../../../i18n';
import { useServices } from '../../../services';
import { usePhoneTimeZone, useSetting, useStores } from '../../../storage';
import { Button, RadioRow, RowGroup, Sheet, Text } from '../../../ui';

const PRESET_DAY_COUNT = 30;

interface PlanFormProps {
  /** Null: the form starts a new khatma. */
  currentPlan: Khatma | null;
  onClose: () => void;
}

interface DateChoice {
  kind: 'days' | 'ramadan' | 'custom';
  date: IsoDate;
}

export function PlanSheet({ isOpen, ...form }: PlanFormProps & { isOpen: boolean }): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet title={t`When do you want to finish?`} isOpen={isOpen} onClose={form.onClose}>
      <PlanForm {...form} />
    </Sheet>
  );
}

function createDaysChoice(today: IsoDate): DateChoice {
  return { kind: 'days', date: addDays(today, PRESET_DAY_COUNT - 1) };
}

function PlanForm({ currentPlan, onClose }: PlanFormProps): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const { clock } = useServices();
  const { quran } = useStores();
  const today = useToday(usePhoneTimeZone());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [choice, setChoice] = useState<DateChoice>(
    currentPlan !== null && currentPlan.targetDate >= today
      ? { kind: 'custom', date: currentPlan.targetDate }
      : createDaysChoice(today),
  );
  const plan = currentPlan
    ? rescheduleKhatma(currentPlan, choice.date, today)
    : createKhatma(today, choice.date);
  const pageCount = getKhatmaProgress(plan, today).dailyPageCount;
  const countText = formatNumber(pageCount);

  function selectDate(date: IsoDate): void {
    setChoice({ kind: 'custom', date });
    setIsPickerOpen(false);
  }

  function savePlan(): void {
    quran.saveKhatma(plan, clock.getNow());
    onClose();
  }

  if (isPickerOpen) {
    return <DatePicker date={choice.date} minimumDate={today} onSelect={selectDate} />;
  }
  return (
    <>
      <DateChoices
        today={today}
        choice={choice}
        onChoose={setChoice}
        onOpenPicker={() => setIsPickerOpen(true)}
      />
      <Text aria-live="polite" font="semibold" color="primary" isCentered>
        {t`${plural(pageCount, { one: `${countText} page a day`, other: `${countText} pages a day` })}`}
      </Text>
      <Button label={currentPlan ? t`Save` : t`Start the khatma`} onPress={savePlan} />
    </>
  );
}

interface DateChoicesProps {
  today: IsoDate;
  choice: DateChoice;
  onChoose: (choice: DateChoice) => void;
  onOpenPicker: () => void;
}

function DateChoices({ today, choice, onChoose, onOpenPicker }: DateChoicesProps): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatNumber, joinDetails } = useFormatter();
  const calendar = useSetting('primaryCalendar');
  const { hijriAdjustmentDays } = useSetting('prayer');
  const presetDayText = formatNumber(PRESET_DAY_COUNT);
  const presets: (DateChoice & { title: string })[] = [
    { ...createDaysChoice(today), title: t`Within ${presetDayText} days` },
    {
      kind: 'ramadan',
      date: findRamadanEnd(today, hijriAdjustmentDays),
      title: t`By the end of Ramadan`,
    },
  ];

  function describeDate(date: IsoDate): string {
    return joinDetails([
      formatDate(date, calendar, { includesYear: true }),
      formatDate(date, getOtherCalendar(calendar)),
    ]);
  }

  return (
    <RowGroup role="radiogroup" aria-label={t`Finish date`}>
      {presets.map(({ title, ...preset }) => (
        <RadioRow
          key={preset.kind}
          title={title}
          subtitle={describeDate(preset.date)}
          isSelected={choice.kind === preset.kind}
          onPress={() => onChoose(preset)}
        />
      ))}
      <RadioRow
        title={t`On a date I choose`}
        subtitle={choice.kind === 'custom' ? describeDate(choice.date) : undefined}
        isSelected={choice.kind === 'custom'}
        onPress={onOpenPicker}
        testID="custom-date"
      />
    </RowGroup>
  );
}
