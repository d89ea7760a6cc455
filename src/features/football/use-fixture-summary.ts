import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo } from 'react';

import type { Fixture } from '../../../contract/feed';
import {
  type DisplayState,
  getDisplayState,
  getScore,
  getTeamName,
  isInProgress,
  listPrayersDuringMatch,
  type Score,
} from '../../domain/football';
import type { PrayerTimeName } from '../../domain/prayer';
import { getLocalMinuteOfDay } from '../../domain/time';
import { getPrayerName, useFormatter } from '../../i18n';
import { useFeedSnapshot, usePhoneTimeZone, useSavedLocation, useSetting } from '../../storage';

export interface FixtureSummary {
  state: DisplayState;
  /** Null for an upcoming match. */
  stateName: string | null;
  kickoffTime: string;
  /** Null unless the state is one of `SCORED_STATES`. */
  score: Score | null;
  /** Empty once the match is over or postponed. */
  prayers: { name: PrayerTimeName; text: string }[];
  /** All of the above with the clubs, for screen readers. */
  label: string;
}

const STATE_NAMES: Record<Exclude<DisplayState, 'upcoming'>, MessageDescriptor> = {
  live: msg({ message: 'Live', context: 'football' }),
  outdated: msg({ message: 'Not updated', context: 'football' }),
  finished: msg`Full time`,
  awaitingResult: msg`Awaiting result`,
  postponed: msg({ message: 'Postponed', context: 'football' }),
};

const SCORED_STATES: DisplayState[] = ['live', 'outdated', 'finished'];

function useMatchPrayers(kickoff: string): FixtureSummary['prayers'] {
  const { t } = useLingui();
  const { getTimeParts } = useFormatter();
  const timeZone = usePhoneTimeZone();
  const location = useSavedLocation();
  const settings = useSetting('prayer');
  const prayerTimes = useMemo(
    () => listPrayersDuringMatch(new Date(kickoff), location, settings),
    [kickoff, location, settings],
  );
  return prayerTimes.map(({ name, instant, day }) => {
    const prayerName = t(getPrayerName(name, day.date));
    const time = getTimeParts(getLocalMinuteOfDay(instant, timeZone)).clockTime;
    return { name, text: t({ message: `${prayerName} at ${time}`, context: 'football' }) };
  });
}

export function useFixtureSummary(fixture: Fixture, now: Date): FixtureSummary {
  const { t } = useLingui();
  const { formatNumber, formatTime, language } = useFormatter();
  const kickoffTime = formatTime(new Date(fixture.kickoff), usePhoneTimeZone());
  const matchPrayers = useMatchPrayers(fixture.kickoff);
  const state = getDisplayState(fixture, useFeedSnapshot()?.updatedAtMs ?? 0, now);
  const stateName = state === 'upcoming' ? null : t(STATE_NAMES[state]);
  const score = SCORED_STATES.includes(state) ? getScore(fixture) : null;
  const prayers = state === 'upcoming' || isInProgress(fixture, now) ? matchPrayers : [];

  const homeName = getTeamName(fixture.homeTeam, language);
  const awayName = getTeamName(fixture.awayTeam, language);
  const matchupParts = score
    ? [`${homeName} ${formatNumber(score.home)}`, `${awayName} ${formatNumber(score.away)}`]
    : [t`${homeName} versus ${awayName}`, kickoffTime];
  const label = [...matchupParts, stateName, ...prayers.map(({ text }) => text)]
    .filter(Boolean)
    .join(', ');
  return { state, stateName, kickoffTime, score, prayers, label };
}
