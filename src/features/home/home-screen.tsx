import type { ReactNode } from 'react';

import { SKIES, Sky } from '../../components';
import { BRAND_COLORS, Deferred, HeroScreen, StarPattern } from '../../ui';
import { DeliveryBanner } from '../alerts';
import { TimetableLink } from '../timetable';
import { Countdown } from './countdown';
import { DayTimes } from './day-times';
import { HomeCards } from './home-cards';
import { HomeHeader } from './home-header';
import { MethodSuggestion } from './method-suggestion';
import { NightTimesCard } from './night-times-card';
import { RamadanHeading } from './ramadan-heading';
import { SunPath } from './sun-path';
import { useHomeState } from './use-home-state';

export function HomeScreen(): ReactNode {
  const state = useHomeState();
  const { now, today, period, fast } = state;
  const skyPeriod = period.previous.name;
  return (
    <HeroScreen
      backdrop={
        <>
          <Sky period={skyPeriod} isBehindText />
          {fast ? (
            <StarPattern color={BRAND_COLORS.gold} opacity={0.24} />
          ) : (
            <StarPattern color="white" opacity={0.1} />
          )}
        </>
      }
      overscrollColor={SKIES[skyPeriod].colors[2]}
      hero={
        <>
          <HomeHeader today={today} />
          {fast && <RamadanHeading fast={fast} />}
          <Countdown period={period} fast={fast} />
          <SunPath now={now} period={period} />
        </>
      }
      flexiblePart="content"
    >
      <DeliveryBanner />
      <MethodSuggestion />
      <DayTimes {...state} />
      <Deferred>
        <HomeCards />
        <NightTimesCard period={period} />
        <TimetableLink />
      </Deferred>
    </HeroScreen>
  );
}
