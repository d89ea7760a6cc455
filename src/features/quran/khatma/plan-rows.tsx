import { useLingui } from '@lingui/react/macro';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';

import { useFormatter } from '../../../i18n';
import { useServices } from '../../../services';
import { useSetting, useStores } from '../../../storage';
import { Button, LinkRow, RowGroup, Section, useShowToast } from '../../../ui';
import type { CurrentKhatma } from './use-khatma';

export interface PlanActions {
  onChooseDate: () => void;
  onCorrectPosition: () => void;
}

export function PlanRows({
  khatma: { plan, progress },
  onChooseDate,
  onCorrectPosition,
}: PlanActions & { khatma: CurrentKhatma }): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatNumber } = useFormatter();
  const { clock } = useServices();
  const { quran } = useStores();
  const showToast = useShowToast();
  const calendar = useSetting('primaryCalendar');

  function deleteKhatma(): void {
    if (quran.updateState({ khatma: null })) {
      showToast({
        icon: TrashIcon,
        message: t`Khatma deleted`,
        actions: [{ label: t`Undo`, onPress: () => quran.saveKhatma(plan, clock.getNow()) }],
      });
    }
  }

  return (
    <>
      <Section
        title={t`Reading plan`}
        footnote={t`The khatma keeps its own place. Reading elsewhere in the Quran doesn’t move it.`}
      >
        <RowGroup>
          <LinkRow
            icon={CalendarCheckIcon}
            title={t`Finish date`}
            value={formatDate(plan.targetDate, calendar, { includesYear: true })}
            onPress={onChooseDate}
          />
          <LinkRow
            icon={BookOpenIcon}
            title={t`Next page to read`}
            value={formatNumber(progress.nextPageNumber)}
            onPress={onCorrectPosition}
            testID="correct-position"
          />
        </RowGroup>
      </Section>
      <Button label={t`Delete the khatma`} variant="danger" onPress={deleteKhatma} />
    </>
  );
}
