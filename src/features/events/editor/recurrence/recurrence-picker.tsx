import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useDeferredValue } from 'react';

import { useFirstWeekday } from '../../../../components';
import {
  createPattern,
  MAX_RECURRENCE_INTERVAL,
  type RecurrencePattern,
} from '../../../../domain/events';
import { useFormatter } from '../../../../i18n';
import { describeInterval } from '../../../../i18n/events';
import { useSetting } from '../../../../storage';
import { Card, OptionGrid, Row, Stepper } from '../../../../ui';
import type { FormSectionProps } from '../use-event-form';
import { PatternDaysPicker } from './pattern-days-picker';

type FrequencyOption = RecurrencePattern['frequency'] | 'never';

export function RecurrencePicker({ form: { draft, updateDraft } }: FormSectionProps): ReactNode {
  const { i18n, t } = useLingui();
  const formatter = useFormatter();
  const firstWeekday = useFirstWeekday();
  const { hijriAdjustmentDays } = useSetting('prayer');
  const { date, calendar, pattern } = draft;
  const showsDetails = useDeferredValue(pattern !== null);

  function selectFrequency(frequency: FrequencyOption): void {
    if (frequency === 'never') {
      updateDraft({ pattern: null });
    } else if (frequency !== pattern?.frequency) {
      const anchor = { date, calendar, hijriAdjustmentDays };
      updateDraft({ pattern: createPattern(frequency, anchor, firstWeekday), interval: 1 });
    }
  }

  return (
    <>
      <OptionGrid<FrequencyOption>
        title={t`How often`}
        options={[
          { value: 'never', title: t`Once` },
          { value: 'daily', title: t`Daily` },
          { value: 'weekly', title: t`Weekly` },
          { value: 'yearly', title: t({ message: 'Yearly', context: 'recurrence' }) },
          { value: 'monthlyByDay', title: t`Monthly by date` },
          { value: 'monthlyByWeekday', title: t`Monthly by weekday` },
        ]}
        columnCount={2}
        selectedValues={[pattern?.frequency ?? 'never']}
        onSelect={selectFrequency}
        testID="frequency"
      />
      {showsDetails && pattern && (
        <>
          <PatternDaysPicker
            pattern={pattern}
            onChange={(changedPattern) => updateDraft({ pattern: changedPattern })}
          />
          <Card>
            <Row title={describeInterval(i18n, formatter, pattern.frequency, draft.interval)}>
              <Stepper
                label={t`the interval`}
                value={draft.interval}
                valueText={formatter.formatNumber(draft.interval)}
                minimum={1}
                maximum={MAX_RECURRENCE_INTERVAL}
                onChange={(interval) => updateDraft({ interval })}
              />
            </Row>
          </Card>
        </>
      )}
    </>
  );
}
