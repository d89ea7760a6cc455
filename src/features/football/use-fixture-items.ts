import { useLingui } from '@lingui/react/macro';
import { useMemo } from 'react';

import type { Fixture } from '../../../contract/feed';
import { useNow } from '../../components';
import { createSchedule, type MatchDay } from '../../domain/football';
import { usePhoneTimeZone } from '../../storage';
import { useMatchDays } from './use-match-days';

export type FixtureListName = 'fixtures' | 'results';

export type FixtureItem = { key: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'noMatchToday' }
  | { kind: 'day'; day: MatchDay }
  | { kind: 'fixture'; fixture: Fixture; now: Date; isFirst: boolean; isLast: boolean }
);

function listDayItems(days: MatchDay[], now: Date): FixtureItem[] {
  return days.flatMap((day): FixtureItem[] => [
    { kind: 'day', key: day.date, day },
    ...day.fixtures.map((fixture, index): FixtureItem => ({
      kind: 'fixture',
      key: `${day.date} ${index}`,
      fixture,
      now,
      isFirst: index === 0,
      isLast: index === day.fixtures.length - 1,
    })),
  ]);
}

/** Returns the rows of a list, or no row if it has no fixture. */
export function useFixtureItems(listName: FixtureListName): FixtureItem[] {
  const { t } = useLingui();
  const days = useMatchDays();
  const now = useNow();
  const timeZone = usePhoneTimeZone();
  const todayTitle = t`Today`;
  const upcomingTitle = t({ message: 'Upcoming', context: 'football' });
  return useMemo(() => {
    const { today, upcoming, results } = createSchedule(days, now, timeZone);
    if (listName === 'results') {
      return listDayItems(results, now);
    }
    if (today.length === 0 && upcoming.length === 0) {
      return [];
    }
    const items: FixtureItem[] = [
      { kind: 'heading', key: 'today', title: todayTitle },
      ...listDayItems(today, now),
    ];
    if (today.length === 0) {
      items.push({ kind: 'noMatchToday', key: 'noMatchToday' });
    }
    if (upcoming.length > 0) {
      items.push({ kind: 'heading', key: 'upcoming', title: upcomingTitle });
    }
    return [...items, ...listDayItems(upcoming, now)];
  }, [days, now, timeZone, listName, todayTitle, upcomingTitle]);
}
