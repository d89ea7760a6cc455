import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useToday } from '../../../../components';
import type { Conflict } from '../../../../domain/events';
import { useFormatter } from '../../../../i18n';
import { describeConflictDates, describeOccurrenceTime } from '../../../../i18n/events';
import { usePhoneTimeZone, useSetting } from '../../../../storage';
import { Row, RowGroup, Section } from '../../../../ui';

const MAX_ROW_COUNT = 3;

export function ConflictList({ conflicts }: { conflicts: Conflict[] }): ReactNode {
  const { i18n, t } = useLingui();
  const formatter = useFormatter();
  const calendar = useSetting('primaryCalendar');
  const today = useToday(usePhoneTimeZone());
  const hiddenCount = conflicts.length - MAX_ROW_COUNT;
  const countText = formatter.formatNumber(hiddenCount);
  return (
    <Section
      title={t`Also overlaps`}
      footnote={
        hiddenCount > 0 ? t`${plural(hiddenCount, { other: `And ${countText} more` })}` : undefined
      }
    >
      <RowGroup>
        {conflicts.slice(0, MAX_ROW_COUNT).map((conflict) => {
          const { otherOccurrence } = conflict;
          const time = describeOccurrenceTime(i18n, formatter, otherOccurrence, { calendar });
          return (
            <Row
              key={otherOccurrence.event.id}
              title={otherOccurrence.event.title}
              subtitle={`${time}\n${describeConflictDates(i18n, formatter, conflict, { calendar, today })}`}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
