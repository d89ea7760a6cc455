import { useLingui } from '@lingui/react/macro';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { type ReactNode, useState } from 'react';

import { useToday } from '../../../components';
import { useOrganizer, usePhoneTimeZone } from '../../../storage';
import { LinkRow, Row } from '../../../ui';
import { ExportEventsSheet } from './export-events-sheet';

export function ExportAllRow(): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const { events, status } = useOrganizer();
  const today = useToday(usePhoneTimeZone());
  const title = t`Export all events`;
  if (events.length === 0) {
    return (
      <Row
        icon={ExportIcon}
        iconColor="textSecondary"
        title={title}
        subtitle={status === 'ready' ? t`No events to export` : undefined}
      />
    );
  }
  return (
    <>
      <LinkRow
        icon={ExportIcon}
        title={title}
        subtitle={t`For another calendar app`}
        onPress={() => setIsOpen(true)}
        testID="export-all"
      />
      <ExportEventsSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        events={events}
        fileName={`events-${today}.ics`}
      />
    </>
  );
}
