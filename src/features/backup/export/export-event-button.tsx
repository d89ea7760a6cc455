import { useLingui } from '@lingui/react/macro';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { type ReactNode, useState } from 'react';

import { useOrganizer } from '../../../storage';
import { IconButton } from '../../../ui';
import { ExportEventsSheet } from './export-events-sheet';

export function ExportEventButton({ eventId }: { eventId: string }): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const events = useOrganizer().events.filter(({ id }) => id === eventId);
  const title = t`Export this event`;
  return (
    <>
      <IconButton
        icon={ExportIcon}
        label={title}
        onPress={() => setIsOpen(true)}
        testID="export-event"
      />
      <ExportEventsSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        events={events}
        fileName="event.ics"
      />
    </>
  );
}
