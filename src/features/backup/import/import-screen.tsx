import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { CalendarFileError, type ImportEntry, planImport } from '../../../domain/icalendar';
import type { Job } from '../../../domain/progress';
import { useServices } from '../../../services';
import { usePhoneTimeZone, useStores } from '../../../storage';
import { Screen, ScreenHeader } from '../../../ui';
import { FileChooser } from '../files/file-chooser';
import { ImportIntroduction } from './import-introduction';
import { ImportPreview } from './import-preview';

export function ImportScreen(): ReactNode {
  const { t } = useLingui();
  const { clock } = useServices();
  const { organizer } = useStores();
  const timeZone = usePhoneTimeZone();

  function* parseText(text: string): Job<ImportEntry[][]> {
    const groups = yield* planImport(text, {
      timeZone,
      now: clock.getNow(),
      existingIds: new Set(organizer.getState().events.map(({ id }) => id)),
      defaultTitle: t`Untitled event`,
    });
    if (groups.length === 0) {
      throw new CalendarFileError('emptyCalendar', 'text must contain a VEVENT');
    }
    return groups;
  }

  return (
    <Screen>
      <ScreenHeader title={t`Import a calendar`} />
      <FileChooser
        introduction={<ImportIntroduction />}
        parseText={parseText}
        renderContent={(groups, fileName) => <ImportPreview groups={groups} fileName={fileName} />}
      />
    </Screen>
  );
}
