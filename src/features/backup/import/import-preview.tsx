import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type ReactNode, useMemo, useState } from 'react';

import type { ImportEntry } from '../../../domain/icalendar';
import { useFormatter } from '../../../i18n';
import { useStores } from '../../../storage';
import { saveImport } from '../../../storage/backup';
import { ActionFooter, Button, closeScreen, useShowToast } from '../../../ui';
import { CompletionView } from '../files/completion-view';
import { ProgressView } from '../files/progress-view';
import { useJobRunner } from '../files/use-job-runner';
import { PreviewList } from './preview-list';
import { createSections } from './preview-sections';

interface ImportPreviewProps {
  groups: ImportEntry[][];
  fileName: string;
}

export function ImportPreview({ groups, fileName }: ImportPreviewProps): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const { organizer } = useStores();
  const showToast = useShowToast();
  const { progress, startJob } = useJobRunner();
  const [status, setStatus] = useState<'idle' | 'saving' | 'saved'>('idle');
  const sections = useMemo(() => createSections(groups), [groups]);
  const eventCount = sections.exact.length + sections.changed.length;
  const eventText = formatNumber(eventCount);

  async function saveEvents(): Promise<void> {
    setStatus('saving');
    const isSaved = await startJob(saveImport(organizer, groups));
    setStatus(isSaved ? 'saved' : 'idle');
    if (isSaved === null) {
      // Leaving the screen cancels the job, possibly after some of its transactions.
      const message = t`The import was stopped. Import the file again to add the rest.`;
      showToast({ icon: WarningCircleIcon, message });
    } else if (!isSaved) {
      const message = t`Not every event could be saved. Make sure your phone has free space, then try again.`;
      showToast({ icon: WarningCircleIcon, tone: 'danger', message });
    }
  }

  if (status === 'saving') {
    return (
      <ProgressView icon={CalendarPlusIcon} title={t`Adding events`} progress={progress ?? 1} />
    );
  }
  if (status === 'saved') {
    return (
      <CompletionView
        title={t`${plural(eventCount, { one: `${eventText} event added`, other: `${eventText} events added` })}`}
        message={t`You’ll find each one in the calendar, with both its dates.`}
      />
    );
  }
  return (
    <>
      <PreviewList sections={sections} fileName={fileName} />
      <ActionFooter>
        {eventCount === 0 ? (
          <Button label={t`Done`} variant="secondary" onPress={closeScreen} />
        ) : (
          <Button
            label={t`${plural(eventCount, { one: `Add ${eventText} event`, other: `Add ${eventText} events` })}`}
            onPress={() => void saveEvents()}
            testID="confirm-import"
          />
        )}
      </ActionFooter>
    </>
  );
}
