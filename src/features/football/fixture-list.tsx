import { useLingui } from '@lingui/react/macro';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { SoccerBallIcon } from 'phosphor-react-native/src/icons/SoccerBall';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type FeedSnapshot, useSelectedTeam } from '../../storage';
import { Card, GroupItem, Row, ScreenList, SPACING, StatusView, useSheetState } from '../../ui';
import { ClubFilterChip, ClubFilterSheet } from './club-filter';
import { DayHeading } from './day-heading';
import { FeedHeader } from './feed-header';
import { FixtureRow } from './fixture-row';
import { ListHeading } from './list-heading';
import type { FeedRefresh } from './use-feed-refresh';
import { type FixtureItem, type FixtureListName, useFixtureItems } from './use-fixture-items';
import { useRefreshControl } from './use-refresh-control';

interface FixtureListProps {
  listName: FixtureListName;
  snapshot: FeedSnapshot;
  refresh: FeedRefresh;
}

export function FixtureList({ listName, snapshot, refresh }: FixtureListProps): ReactNode {
  const items = useFixtureItems(listName);
  const team = useSelectedTeam();
  const refreshControl = useRefreshControl(refresh);
  const [filterSheet, openFilterSheet] = useSheetState();
  return (
    <>
      <ScreenList
        // Another list or club starts at the top.
        key={`${listName} ${team?.id ?? ''}`}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <ListItem item={item} />}
        ListHeaderComponent={
          <FeedHeader snapshot={snapshot} refresh={refresh}>
            {snapshot.fixtures.length > 0 && <ClubFilterChip onPress={openFilterSheet} />}
          </FeedHeader>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<EmptyList listName={listName} />}
        refreshControl={refreshControl}
        testID="fixture-list"
      />
      <ClubFilterSheet fixtures={snapshot.fixtures} {...filterSheet} />
    </>
  );
}

const ListItem = memo(function ListItem({ item }: { item: FixtureItem }): ReactNode {
  const { t } = useLingui();
  switch (item.kind) {
    case 'heading':
      return <ListHeading title={item.title} />;
    case 'day':
      return <DayHeading day={item.day} />;
    case 'noMatchToday':
      return (
        <Card style={[styles.noMatchCard, styles.groupEnd]}>
          <Row icon={CalendarBlankIcon} title={t`No matches today`} />
        </Card>
      );
    case 'fixture':
      return (
        <View style={item.isLast && styles.groupEnd}>
          <GroupItem isFirst={item.isFirst} isLast={item.isLast}>
            <FixtureRow fixture={item.fixture} now={item.now} />
          </GroupItem>
        </View>
      );
  }
});

function EmptyList({ listName }: { listName: FixtureListName }): ReactNode {
  const { t } = useLingui();
  const texts = {
    fixtures: {
      title: t`No upcoming matches`,
      message: t`Matches appear here once their dates are announced.`,
    },
    results: {
      title: t`No results yet`,
      message: t`Scores appear here after the first match of the season.`,
    },
  };
  return (
    <View style={styles.emptyList}>
      <StatusView icon={SoccerBallIcon} {...texts[listName]} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  noMatchCard: { marginTop: SPACING.sm },
  groupEnd: { marginBottom: SPACING.xl },
  emptyList: { paddingTop: '20%' },
});
