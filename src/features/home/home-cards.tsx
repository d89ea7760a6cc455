import type { ReactNode } from 'react';

import { CardPair } from '../../components';
import { TodayAgenda } from '../calendar';
import { MoonCard } from '../moon';
import { NextOccasionCard } from '../occasions';

export function HomeCards(): ReactNode {
  return (
    <>
      <CardPair>
        <MoonCard />
        <NextOccasionCard />
      </CardPair>
      <TodayAgenda />
    </>
  );
}
