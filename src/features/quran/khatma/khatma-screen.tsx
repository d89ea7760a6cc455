import { useLingui } from '@lingui/react/macro';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { type ReactNode, useState } from 'react';

import { Button, Screen, ScreenHeader, ScreenScrollView, StatusView } from '../../../ui';
import { PageNumberSheet } from '../page-number-sheet';
import { KhatmaSummary } from './khatma-summary';
import { type PlanActions, PlanRows } from './plan-rows';
import { PlanSheet } from './plan-sheet';
import { PortionCard } from './portion-card';
import { type CurrentKhatma, useKhatma } from './use-khatma';

export function KhatmaScreen(): ReactNode {
  const { t } = useLingui();
  const khatma = useKhatma();
  const [sheet, setSheet] = useState<'plan' | 'position' | null>(null);
  const isUnderWay = khatma !== null && khatma.progress.status !== 'complete';
  return (
    <Screen>
      <ScreenHeader title={t`Khatma`} />
      <ScreenScrollView>
        <KhatmaContent
          khatma={khatma}
          onChooseDate={() => setSheet('plan')}
          onCorrectPosition={() => setSheet('position')}
        />
      </ScreenScrollView>
      <PlanSheet
        currentPlan={isUnderWay ? khatma.plan : null}
        isOpen={sheet === 'plan'}
        onClose={() => setSheet(null)}
      />
      <PageNumberSheet
        title={t`Next page to read`}
        submitLabel={t`Save`}
        isOpen={sheet === 'position'}
        onClose={() => setSheet(null)}
        onSubmit={(pageNumber) => khatma?.savePosition(pageNumber - 1)}
      />
    </Screen>
  );
}

function KhatmaContent({
  khatma,
  ...actions
}: PlanActions & { khatma: CurrentKhatma | null }): ReactNode {
  const { t } = useLingui();
  if (khatma === null) {
    return (
      <StatusView
        icon={BookOpenTextIcon}
        title={t`Read the whole Quran`}
        message={t`Choose when to finish. You get a portion for each day, and pages count as you turn them.`}
      >
        <Button label={t`Start a khatma`} onPress={actions.onChooseDate} testID="choose-date" />
      </StatusView>
    );
  }
  if (khatma.progress.status === 'complete') {
    return (
      <StatusView
        icon={SealCheckIcon}
        title={t`Khatma complete`}
        message={t`You have read the whole Quran. May Allah accept it from you.`}
      >
        <Button label={t`Start a new khatma`} onPress={actions.onChooseDate} />
        <Button
          label={t`Correct my position`}
          variant="secondary"
          onPress={actions.onCorrectPosition}
        />
      </StatusView>
    );
  }
  return (
    <>
      <KhatmaSummary progress={khatma.progress} />
      <PortionCard khatma={khatma} onChooseDate={actions.onChooseDate} />
      <PlanRows khatma={khatma} {...actions} />
    </>
  );
}
