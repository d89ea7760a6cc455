import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { CardPair } from '../../components';
import { Deferred, Screen, ScreenScrollView, TabHeader } from '../../ui';
import { FootballTile } from '../football';
import { MoonTile } from '../moon';
import { OccasionsTile } from '../occasions';
import { QiblaTile } from '../qibla';
import { QuranHeroCard } from '../quran';
import { TasksTile } from '../tasks';
import { TimetableTile } from '../timetable';
import { StudioCard } from '../wallpaper';

export function ToolsScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <TabHeader title={t`Tools`} />
      <Deferred>
        <ToolGrid />
      </Deferred>
    </Screen>
  );
}

function ToolGrid(): ReactNode {
  return (
    <ScreenScrollView>
      <QuranHeroCard />
      <CardPair>
        <MoonTile />
        <OccasionsTile />
      </CardPair>
      <CardPair>
        <FootballTile />
        <QiblaTile />
      </CardPair>
      <StudioCard />
      <CardPair>
        <TimetableTile />
        <TasksTile />
      </CardPair>
    </ScreenScrollView>
  );
}
