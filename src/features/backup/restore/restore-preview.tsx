import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type ReactNode, useMemo, useState } from 'react';

import { getOtherCalendar } from '../../../domain/calendar';
import { getLocalDate } from '../../../domain/time';
import { useFormatter } from '../../../i18n';
import { type QuranState, usePhoneTimeZone, useSetting, useStores } from '../../../storage';
import {
  type Backup,
  findNewerRecords,
  restoreBackup,
  type RestoreChoices,
} from '../../../storage/backup';
import { ActionFooter, Banner, Button, ScreenScrollView, Section, useShowToast } from '../../../ui';
import { CompletionView } from '../files/completion-view';
import { SummaryCard } from '../files/summary-card';
import { useRecordCounts } from '../use-record-counts';
import { RestoreChoiceRows } from './restore-choice-rows';

/** By default a restore replaces nothing that the phone has. */
function getDefaultChoices({ lastRead, khatma }: QuranState): RestoreChoices {
  return {
    takesSettings: false,
    takesQuranPosition: lastRead === null,
    takesKhatma: khatma === null,
  };
}

function BackupSummary({ backup }: { backup: Backup }): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatTime, joinDetails } = useFormatter();
  const timeZone = usePhoneTimeZone();
  const calendar = useSetting('primaryCalendar');
  const counts = useRecordCounts({ ...backup, bookmarks: backup.quran.bookmarks });
  const createdAt = new Date(backup.createdAt);
  const creationDate = getLocalDate(createdAt, timeZone);
  const date = formatDate(creationDate, calendar, { includesYear: true });
  const details = [
    formatDate(creationDate, getOtherCalendar(calendar), { includesYear: true }),
    formatTime(createdAt, timeZone),
  ];
  return <SummaryCard title={t`Saved on ${date}`} message={joinDetails(details)} counts={counts} />;
}

function MergeBanner({ backup }: { backup: Backup }): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const stores = useStores();
  const newer = useMemo(() => findNewerRecords(stores, backup), [stores, backup]);
  const itemCount = newer.events.length + newer.tasks.length + newer.bookmarks.length;
  const itemText = formatNumber(itemCount);
  const message =
    itemCount === 0
      ? t`This phone already has every event, task and bookmark in this backup.`
      : t`${plural(itemCount, { one: `${itemText} item`, other: `${itemText} items` })} will be added or updated. Where this phone has a newer version, that one is kept.`;
  return <Banner icon={ShieldCheckIcon} tone="primary" message={message} />;
}

export function RestorePreview({ backup }: { backup: Backup }): ReactNode {
  const { t } = useLingui();
  const stores = useStores();
  const [choices, setChoices] = useState(() => getDefaultChoices(stores.quran.getState()));
  const [isRestored, setIsRestored] = useState(false);
  const showToast = useShowToast();

  function confirmRestore(): void {
    if (restoreBackup(stores, backup, choices)) {
      setIsRestored(true);
      return;
    }
    const message = t`The backup couldn’t be restored, and nothing was changed. Make sure your phone has free space, then try again.`;
    showToast({ icon: WarningCircleIcon, tone: 'danger', message });
  }

  if (isRestored) {
    return (
      <CompletionView
        title={t`Backup restored`}
        message={t`Its events, tasks and bookmarks are now on this phone.`}
      />
    );
  }
  return (
    <>
      <ScreenScrollView>
        <BackupSummary backup={backup} />
        <Section>
          <MergeBanner backup={backup} />
        </Section>
        <RestoreChoiceRows backup={backup} choices={choices} onChange={setChoices} />
      </ScreenScrollView>
      <ActionFooter>
        <Button label={t`Restore this backup`} onPress={confirmRestore} testID="confirm-restore" />
      </ActionFooter>
    </>
  );
}
