import { useLingui } from '@lingui/react/macro';
import { FloppyDiskIcon } from 'phosphor-react-native/src/icons/FloppyDisk';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type ReactNode, useState } from 'react';

import { MAX_EVENT_COUNT } from '../../domain/icalendar';
import { getLocalDate } from '../../domain/time';
import { type TextFile, useServices } from '../../services';
import { useOrganizer, usePhoneTimeZone, useStores, useStoreValue } from '../../storage';
import { BACKUP_MIME_TYPE, writeBackup } from '../../storage/backup';
import { Banner, Button } from '../../ui';
import { ShareFailureBanner } from './export/share-failure-banner';
import { useFileSharing } from './export/use-file-sharing';
import { MAX_FILE_BYTES } from './files/file-problems';
import { SummaryCard } from './files/summary-card';
import { useRecordCounts } from './use-record-counts';

export function SaveBackupCard(): ReactNode {
  const { t } = useLingui();
  const { clock } = useServices();
  const stores = useStores();
  const timeZone = usePhoneTimeZone();
  const organizer = useOrganizer();
  const isLoaded = organizer.status === 'ready';
  const counts = useRecordCounts({
    events: isLoaded ? organizer.events : null,
    tasks: isLoaded ? organizer.tasks : null,
    bookmarks: useStoreValue(stores.quran, ({ bookmarks }) => bookmarks),
  });
  const { status, shareFile } = useFileSharing(BACKUP_MIME_TYPE);
  const [isOverLimit, setIsOverLimit] = useState(false);

  /** Returns null for a file that a restore would refuse. */
  function createFile(): TextFile | null {
    const now = clock.getNow();
    const text = writeBackup(stores, now);
    const isRestorable =
      organizer.events.length <= MAX_EVENT_COUNT &&
      new TextEncoder().encode(text).length <= MAX_FILE_BYTES;
    setIsOverLimit(!isRestorable);
    const name = `prayer-calendar-backup-${getLocalDate(now, timeZone)}.json`;
    return isRestorable ? { name, text } : null;
  }

  return (
    <>
      <SummaryCard
        title={t`Stored only on this phone`}
        message={t`Keep a backup somewhere else, so that a lost phone doesn’t take your data with it.`}
        counts={counts}
      >
        <Button
          icon={FloppyDiskIcon}
          label={t`Save a backup`}
          isBusy={status === 'busy'}
          isDisabled={!isLoaded}
          onPress={() => void shareFile(createFile)}
          testID="save-backup"
        />
      </SummaryCard>
      {status === 'failed' && <ShareFailureBanner />}
      {isOverLimit && (
        <Banner
          icon={WarningCircleIcon}
          tone="danger"
          message={t`This backup would be too large to restore. Delete some events, then try again.`}
        />
      )}
    </>
  );
}
