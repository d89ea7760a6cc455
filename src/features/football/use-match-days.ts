import { useMemo } from 'react';

import { groupByLocalDay, listTeamFixtures, type MatchDay } from '../../domain/football';
import { useFeedSnapshot, usePhoneTimeZone, useSelectedTeam } from '../../storage';

/** Returns the cached fixtures of the selected club, or of all clubs, by the phone's local day. */
export function useMatchDays(): MatchDay[] {
  const fixtures = useFeedSnapshot()?.fixtures;
  const team = useSelectedTeam();
  const timeZone = usePhoneTimeZone();
  return useMemo(
    () => groupByLocalDay(listTeamFixtures(fixtures ?? [], team), timeZone),
    [fixtures, team, timeZone],
  );
}
