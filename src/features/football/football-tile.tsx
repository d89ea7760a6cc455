import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { SoccerBallIcon } from 'phosphor-react-native/src/icons/SoccerBall';
import type { ReactNode } from 'react';

import { IconBadge, ToolTile, useToday } from '../../components';
import { findNextMatchDay, getTeamName } from '../../domain/football';
import { countDaysBetween } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { usePhoneTimeZone, useSelectedTeam } from '../../storage';
import { useMatchDays } from './use-match-days';

function useNextMatchText(): string | null {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const today = useToday(usePhoneTimeZone());
  const day = findNextMatchDay(useMatchDays(), today);
  if (day === undefined) {
    return null;
  }
  if (day.date === today) {
    const matchCount = day.fixtures.length;
    const matchText = formatNumber(matchCount);
    return t`${plural(matchCount, { one: `${matchText} match today`, other: `${matchText} matches today` })}`;
  }
  const dayCount = countDaysBetween(today, day.date);
  const dayText = formatNumber(dayCount);
  return t`${plural(dayCount, { one: 'Next match tomorrow', other: `Next match in ${dayText} days` })}`;
}

/** Reads only the cache: no request is made before the user opens Football. */
export function FootballTile(): ReactNode {
  const { t } = useLingui();
  const { joinDetails, language } = useFormatter();
  const team = useSelectedTeam();
  const nextMatchText = useNextMatchText();
  const teamNames = team ? [getTeamName(team, language)] : [];
  return (
    <ToolTile
      href="/football"
      title={t`Football`}
      detail={
        nextMatchText === null ? t`Saudi Pro League` : joinDetails([...teamNames, nextMatchText])
      }
      emblem={<IconBadge icon={SoccerBallIcon} />}
    />
  );
}
