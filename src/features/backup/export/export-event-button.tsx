import { useLingui } from '@lingui/react/macro';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';

import { useOrganizer } from '../../../storage';
import { IconButton, useSheetState } from '../../../ui';
import { ExportEventsSheet } from './export-events-sheet';

export function ExportEventButton({ eventId }: { eventId: string }): ReactNode {
  const { t } = useLingui();
  const [sheet, openSheet] = useSheetState();
  const events = useOrganizer().events.filter(({ id }) => id === eventId);
  const title = t`Export this event`;
  return (
    <>
      <IconButton icon={ExportIcon} label={title} onPress={openSheet} testID="export-event" />
      <ExportEventsSheet
        {...sheet}

        title={title}
        events={events}
        fileName="event.ics"
      />
    </>
  );
}
