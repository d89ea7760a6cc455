import { useLingui } from '@lingui/react/macro';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import type { ReactNode } from 'react';

import { PRAYER_ICONS } from '../../../../components';
import type { PrayerEventTime } from '../../../../domain/events';
import { MINUTES_PER_DAY } from '../../../../domain/time';
import { PRAYER_NAMES, useFormatter } from '../../../../i18n';
import { describePrayerOffset, formatMinutes, formatTimeRange } from '../../../../i18n/events';
import { Divider, LinkRow, Row, Stepper, useSheetState } from '../../../../ui';
import { PickerSheet } from '../picker-sheet';
import type { FormSectionProps } from '../use-event-form';
import { PrayerOffsetPicker } from './prayer-offset-picker';

const DURATION_STEP_MINUTES = 15;

export function PrayerTimeRows({ form }: FormSectionProps): ReactNode {
  const { i18n, t } = useLingui();
  const formatter = useFormatter();
  const [sheet, openSheet] = useSheetState();
  const { prayerTime } = form.draft;
  const { prayer, offsetMinutes, durationMinutes } = prayerTime;
  const start = describePrayerOffset(i18n, formatter, t(PRAYER_NAMES[prayer]), offsetMinutes);
  const timeRange = formatTimeRange(formatter, form.firstOccurrence);

  function updateTime(changes: Partial<PrayerEventTime>): void {
    form.updateDraft({ prayerTime: { ...prayerTime, ...changes } });
  }

  return (
    <>
      <LinkRow
        icon={PRAYER_ICONS[prayer]}
        title={t`Start`}
        value={start}
        onPress={openSheet}
        testID="prayer-start"
      />
      <Divider />
      <Row icon={HourglassIcon} title={t`Duration`} subtitle={timeRange}>
        <Stepper
          label={t`the duration`}
          value={durationMinutes}
          valueText={formatMinutes(i18n, formatter, durationMinutes)}
          minimum={DURATION_STEP_MINUTES}
          maximum={MINUTES_PER_DAY - DURATION_STEP_MINUTES}
          step={DURATION_STEP_MINUTES}
          onChange={(minuteCount) => updateTime({ durationMinutes: minuteCount })}
        />
      </Row>
      <PickerSheet {...sheet} title={t`Start`} summary={formatter.joinDetails([start, timeRange])}>
        <PrayerOffsetPicker time={prayerTime} onChange={updateTime} />
      </PickerSheet>
    </>
  );
}
