import type { ReactNode } from 'react';

import { SKIES, Sky } from '../../components';
import { HeroScreen, StarPattern } from '../../ui';
import { Countdown } from './countdown';
import { DayTimes } from './day-times';
import { HomeCards } from './home-cards';
import { HomeHeader } from './home-header';
import { MethodSuggestion } from './method-suggestion';
import { SunPath } from './sun-path';
import { useHomeState } from './use-home-state';

export function HomeScreen(): ReactNode {
  const { now, today, period } = useHomeState();
  const skyPeriod = period.previous.name;
  return (
    <HeroScreen
      backdrop={
        <>
          <Sky period={skyPeriod} />
          <StarPattern color="white" opacity={0.1} />
        </>
      }
      overscrollColor={SKIES[skyPeriod].colors[2]}
      hero={
        <>
          <HomeHeader today={today} />
          <Countdown target={period.next} />
          <SunPath now={now} period={period} />
        </>
      }
      flexiblePart="content"
    >
      <MethodSuggestion />
      <DayTimes now={now} today={today} period={period} />
      <HomeCards />
    </HeroScreen>
  );
}
