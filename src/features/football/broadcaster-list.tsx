import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { TelevisionSimpleIcon } from 'phosphor-react-native/src/icons/TelevisionSimple';
import type { ReactNode } from 'react';

import { BROADCAST_KINDS, type Broadcaster } from '../../../contract/feed';
import { coversCountry } from '../../domain/football';
import { useSavedLocation } from '../../storage';
import { Row, RowGroup, Section, StatusView } from '../../ui';
import { BroadcasterRow } from './broadcaster-row';
import { ListHeading } from './list-heading';

const KIND_NAMES = { tv: msg`TV`, streaming: msg`Streaming` };

interface BroadcasterListProps {
  broadcasters: Broadcaster[];
}

/** The broadcasters that cover the saved location's country, then the others. */
export function BroadcasterList({ broadcasters }: BroadcasterListProps): ReactNode {
  const { t } = useLingui();
  const { countryCode } = useSavedLocation();
  if (broadcasters.length === 0) {
    return (
      <StatusView
        icon={TelevisionSimpleIcon}
        title={t`No broadcasters yet`}
        message={t`Channels and streaming platforms appear here once they are announced.`}
      />
    );
  }
  const localBroadcasters = broadcasters.filter((entry) => coversCountry(entry, countryCode));
  const otherBroadcasters = broadcasters.filter((entry) => !localBroadcasters.includes(entry));
  return (
    <>
      <ListHeading title={t`In your country`} />
      {localBroadcasters.length === 0 && (
        <Section>
          <RowGroup>
            <Row icon={InfoIcon} title={t`No broadcaster is listed yet`} />
          </RowGroup>
        </Section>
      )}
      <KindSections broadcasters={localBroadcasters} />
      {otherBroadcasters.length > 0 && <ListHeading title={t`In other countries`} />}
      <KindSections broadcasters={otherBroadcasters} />
    </>
  );
}

function KindSections({ broadcasters }: BroadcasterListProps): ReactNode {
  const { t } = useLingui();
  return BROADCAST_KINDS.map((kind) => {
    const kindBroadcasters = broadcasters.filter((broadcaster) => broadcaster.kind === kind);
    return (
      kindBroadcasters.length > 0 && (
        <Section key={kind} title={t(KIND_NAMES[kind])}>
          <RowGroup>
            {kindBroadcasters.map((broadcaster, index) => (
              <BroadcasterRow key={index} broadcaster={broadcaster} />
            ))}
          </RowGroup>
        </Section>
      )
    );
  });
}
