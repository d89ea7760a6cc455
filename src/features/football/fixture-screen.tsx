import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { SoccerBallIcon } from 'phosphor-react-native/src/icons/SoccerBall';
import type { ReactNode } from 'react';

import type { Fixture } from '../../../contract/feed';
import { type FeedSnapshot, useFeedSnapshot, useFixtureBroadcasters } from '../../storage';
import {
  BRAND_COLORS,
  Button,
  GradientFill,
  HeroScreen,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  StarPattern,
  StatusView,
} from '../../ui';
import { BroadcasterList } from './broadcaster-list';
import { FeedCaption, FeedHeader } from './feed-header';
import { FeedPlaceholder } from './feed-placeholder';
import { FixtureHero } from './fixture-hero';
import { type FeedRefresh, useFeedRefresh } from './use-feed-refresh';

export function FixtureScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams();
  const snapshot = useFeedSnapshot();
  const fixture = snapshot?.fixtures.find((candidate) => candidate.id === id);
  // Only an identifier from the feed is sent, never the text of a link.
  const refresh = useFeedRefresh(fixture?.id);
  if (snapshot && fixture) {
    return <BroadcastDetails fixture={fixture} snapshot={snapshot} refresh={refresh} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t`Saudi Pro League`} />
      {refresh.status === 'loaded' ? <UnknownFixture /> : <FeedPlaceholder refresh={refresh} />}
    </Screen>
  );
}

interface BroadcastDetailsProps {
  fixture: Fixture;
  snapshot: FeedSnapshot;
  refresh: FeedRefresh;
}

function BroadcastDetails({ fixture, snapshot, refresh }: BroadcastDetailsProps): ReactNode {
  const { t } = useLingui();
  const broadcasters = useFixtureBroadcasters(fixture.id);
  return (
    <HeroScreen
      backdrop={
        <>
          <GradientFill colors={[BRAND_COLORS.green, BRAND_COLORS.deepGreen]} offsets={[0, 0.6]} />
          <StarPattern color={BRAND_COLORS.gold} opacity={0.16} />
        </>
      }
      overscrollColor={BRAND_COLORS.deepGreen}
      hero={<FixtureHero fixture={fixture} />}
      flexiblePart="content"
    >
      <FeedHeader snapshot={snapshot} refresh={refresh}>
        <FeedCaption
          text={broadcasters ? t`This match’s broadcasters` : t`Season rights holders`}
        />
      </FeedHeader>
      <BroadcasterList broadcasters={broadcasters ?? snapshot.rightsHolders} />
    </HeroScreen>
  );
}

function UnknownFixture(): ReactNode {
  const { t } = useLingui();
  return (
    <ScreenScrollView>
      <StatusView
        icon={SoccerBallIcon}
        title={t`Match not found`}
        message={t`This match isn’t in the current season’s schedule.`}
      >
        <Button label={t`See all matches`} onPress={() => router.dismissTo('/football')} />
      </StatusView>
    </ScreenScrollView>
  );
}
