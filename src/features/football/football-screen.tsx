import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useDeferredValue, useState } from 'react';

import { type FeedSnapshot, useFeedSnapshot } from '../../storage';
import { ContentColumn, Screen, ScreenHeader, ScreenScrollView, SegmentedControl } from '../../ui';
import { BroadcasterList } from './broadcaster-list';
import { FeedCaption, FeedHeader } from './feed-header';
import { FeedPlaceholder } from './feed-placeholder';
import { FixtureList } from './fixture-list';
import { type FeedRefresh, useFeedRefresh } from './use-feed-refresh';
import type { FixtureListName } from './use-fixture-items';
import { useRefreshControl } from './use-refresh-control';

export function FootballScreen(): ReactNode {
  const { t } = useLingui();
  const snapshot = useFeedSnapshot();
  const refresh = useFeedRefresh();
  return (
    <Screen>
      <ScreenHeader title={t`Saudi Pro League`} />
      {snapshot ? (
        <SeasonLists snapshot={snapshot} refresh={refresh} />
      ) : (
        <FeedPlaceholder refresh={refresh} />
      )}
    </Screen>
  );
}

interface SeasonProps {
  snapshot: FeedSnapshot;
  refresh: FeedRefresh;
}

function SeasonLists(props: SeasonProps): ReactNode {
  const { t } = useLingui();
  const [selectedName, setSelectedName] = useState<FixtureListName | 'broadcasters'>('fixtures');
  const listName = useDeferredValue(selectedName);
  return (
    <>
      <ContentColumn>
        <SegmentedControl
          label={t`Football`}
          options={[
            { value: 'fixtures', title: t`Fixtures` },
            { value: 'results', title: t({ message: 'Results', context: 'football' }) },
            { value: 'broadcasters', title: t`Broadcasts` },
          ]}
          selectedValue={selectedName}
          onSelect={setSelectedName}
        />
      </ContentColumn>
      {listName === 'broadcasters' ? (
        <BroadcastHub {...props} />
      ) : (
        <FixtureList listName={listName} {...props} />
      )}
    </>
  );
}

function BroadcastHub({ snapshot, refresh }: SeasonProps): ReactNode {
  const { t } = useLingui();
  return (
    <ScreenScrollView refreshControl={useRefreshControl(refresh)}>
      <FeedHeader snapshot={snapshot} refresh={refresh}>
        <FeedCaption text={t`Season rights holders`} />
      </FeedHeader>
      <BroadcasterList broadcasters={snapshot.rightsHolders} />
    </ScreenScrollView>
  );
}
