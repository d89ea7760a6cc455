import { useLingui } from '@lingui/react/macro';
import { FunnelSimpleIcon } from 'phosphor-react-native/src/icons/FunnelSimple';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Fixture } from '../../../contract/feed';
import { getTeamName, listTeams, sortTeams } from '../../domain/football';
import { useFormatter } from '../../i18n';
import { useSelectedTeam, useStores } from '../../storage';
import {
  Card,
  Chip,
  createStylesHook,
  RadioRow,
  RADIUS,
  Sheet,
  type SheetProps,
  SPACING,
  Touchable,
} from '../../ui';
import { ClubLabel, useFitsThreeColumns } from './matchup';

export function ClubFilterChip({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useLingui();
  const { language } = useFormatter();
  const team = useSelectedTeam();
  const clubName = team ? getTeamName(team, language) : t`All clubs`;
  return (
    <Chip
      icon={FunnelSimpleIcon}
      title={clubName}
      label={t`Filter by club: ${clubName}`}
      isSelected={team !== null}
      onPress={onPress}
      testID="club-filter"
    />
  );
}

interface ClubFilterSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  fixtures: Fixture[];
}

export function ClubFilterSheet({ fixtures, isOpen, onClose }: ClubFilterSheetProps): ReactNode {
  const { t } = useLingui();
  const { language } = useFormatter();
  const { footballFilter } = useStores();
  const styles = useStyles();
  const selectedTeam = useSelectedTeam();
  const isGrid = useFitsThreeColumns();
  const title = t`Choose a club`;

  function selectTeam(teamId: string | null): void {
    footballFilter.updateState({ teamId });
    onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        <Card style={styles.allClubs}>
          <RadioRow
            title={t`All clubs`}
            isSelected={selectedTeam === null}
            onPress={() => selectTeam(null)}
          />
        </Card>
        {sortTeams(listTeams(fixtures), language).map((team) => {
          const isSelected = team.id === selectedTeam?.id;
          return (
            <Touchable
              key={team.id}
              role="radio"
              aria-label={getTeamName(team, language)}
              aria-checked={isSelected}
              hasHaptic
              onPress={() => selectTeam(team.id)}
              style={[styles.club, isGrid && styles.gridClub, isSelected && styles.selectedClub]}
            >
              <ClubLabel team={team} />
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  allClubs: { width: '100%', marginBottom: SPACING.md },
  club: { width: '100%', paddingVertical: SPACING.md, borderRadius: RADIUS.button },
  gridClub: { width: '33.3%' },
  selectedClub: { backgroundColor: colors.primaryContainer },
}));
