import { useLingui } from '@lingui/react/macro';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';

import { CALENDAR_MIME_TYPE } from '../../../domain/icalendar';
import type { TextFile } from '../../../services';
import { Button, Sheet, type SheetProps, Text } from '../../../ui';
import { ShareFailureBanner } from './share-failure-banner';
import { useFileSharing } from './use-file-sharing';

interface ExportSheetProps extends SheetProps {
  /** Resolves to null if the user cancels. */
  createFile: () => Promise<TextFile | null> | TextFile;
}

/** Describes a calendar file through its children, and shares it. */
export function ExportSheet({ createFile, children, ...sheet }: ExportSheetProps): ReactNode {
  const { t } = useLingui();
  const { status, shareFile } = useFileSharing(CALENDAR_MIME_TYPE);

  // iOS presents the share sheet on this one, which must therefore stay open until it returns.
  async function shareAndClose(): Promise<void> {
    if (await shareFile(createFile)) {
      sheet.onClose();
    }
  }

  return (
    <Sheet {...sheet}>
      <Text color="textSecondary">
        {t`You get an ICS file, which Google Calendar, Apple Calendar and Outlook can import.`}
      </Text>
      {children}
      {status === 'failed' && <ShareFailureBanner />}
      <Button
        icon={ExportIcon}
        label={t`Share the file`}
        isBusy={status === 'busy'}
        onPress={() => void shareAndClose()}
        testID="share-calendar"
      />
    </Sheet>
  );
}
