import { useLingui } from '@lingui/react/macro';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';

import { useToday } from '../../../components';
import { useOrganizer, usePhoneTimeZone } from '../../../storage';
import { LinkRow, Row, useSheetState } from '../../../ui';
import { ExportEventsSheet } from './export-events-sheet';

export function ExportAllRow(): ReactNode {
  const { t } = useLingui();
  const [sheet, openSheet] = useSheetState();
  const { events, status } = useOrganizer();
  const today = useToday(usePhoneTimeZone());
  const title = t`Export all events`;
  if (events.length === 0) {
    const reasons = {
      loading: t`Loading…`,
      failed: t`Couldn’t be opened`,
      ready: t`No events to export`,
    };
    return (
      <Row icon={ExportIcon} iconColor="textSecondary" title={title} subtitle={reasons[status]} />
    );
  }
  return (
    <>
      <LinkRow
        icon={ExportIcon}
        title={title}
        subtitle={t`For another calendar app`}
        onPress={openSheet}
        testID="export-all"
      />
      <ExportEventsSheet
        {...sheet}

        title={title}
        events={events}
        fileName={`events-${today}.ics`}
      />
    </>
  );
}
