import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Fixture, Team } from '../../../contract/feed';
import { getTeamName } from '../../domain/football';
import { useFormatter } from '../../i18n';
import { SPACING, Text } from '../../ui';
import { ClubCrest, CREST_SIZE } from './club-crest';

// The narrowest window, at the default text size, in which three columns hold the clubs' names.
const MIN_THREE_COLUMN_WIDTH = 280;

export function useFitsThreeColumns(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_THREE_COLUMN_WIDTH;
}

interface ClubLabelProps {
  team: Team;
  size?: keyof typeof CREST_SIZE;
}

/** The crest above the name, or beside it when the text is large. */
export function ClubLabel({ team, size = 'regular' }: ClubLabelProps): ReactNode {
  const { language } = useFormatter();
  const isColumn = useFitsThreeColumns();
  return (
    <View style={isColumn ? styles.clubColumn : styles.clubRow}>
      <ClubCrest team={team} size={CREST_SIZE[size]} />
      <Text
        variant={size === 'large' ? 'body' : 'label'}
        font={size === 'large' ? 'semibold' : 'medium'}
        isCentered
        style={isColumn ? styles.columnName : styles.rowName}
      >
        {getTeamName(team, language)}
      </Text>
    </View>
  );
}

interface MatchupProps extends Pick<ClubLabelProps, 'size'> {
  fixture: Fixture;
  /** The `MatchStatus`. */
  children: ReactNode;
}

/** The home club, the status and the away club: side by side, or stacked when the text is large. */
export function Matchup({ fixture, size, children }: MatchupProps): ReactNode {
  const isRow = useFitsThreeColumns();
  return (
    <View style={isRow ? styles.row : styles.stack}>
      <View style={isRow && styles.side}>
        <ClubLabel team={fixture.homeTeam} size={size} />
      </View>
      <View style={isRow && styles.center}>{children}</View>
      <View style={isRow && styles.side}>
        <ClubLabel team={fixture.awayTeam} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stack: { gap: SPACING.sm },
  side: { flex: 2 },
  center: { flex: 3 },
  clubColumn: { alignItems: 'center', gap: SPACING.xs },
  clubRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  columnName: { alignSelf: 'stretch' },
  rowName: { flexShrink: 1 },
});
