import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useMemo } from 'react';

import { ToolTile } from '../../components';
import { Moon } from '../../components/moon/moon-canvas';
import { findNextMoonEvents, type MoonEvent } from '../../domain/moon';
import { countDaysBetween } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { SIZE, ThemeProvider } from '../../ui';
import { NightSky } from './night-sky';
import { useCurrentMoon } from './use-current-moon';

export function MoonTile(): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const { appearance, today, timeZone } = useCurrentMoon();
  const [nextEvent] = useMemo(() => findNextMoonEvents(today, timeZone), [today, timeZone]);

  function describeEvent({ phase, date }: MoonEvent): string {
    const dayCount = countDaysBetween(today, date);
    const dayText = formatNumber(dayCount);
    if (dayCount === 0) {
      return phase === 'full' ? t`Full today` : t`New today`;
    }
    return phase === 'full'
      ? t`${plural(dayCount, { one: 'Full tomorrow', other: `Full in ${dayText} days` })}`
      : t`${plural(dayCount, { one: 'New tomorrow', other: `New in ${dayText} days` })}`;
  }

  return (
    <ThemeProvider scheme="overlay">
      <ToolTile
        href="/moon"
        title={t`Moon`}
        detail={describeEvent(nextEvent)}
        emblem={<Moon appearance={appearance} diameter={SIZE.touchTarget} />}
        backdrop={<NightSky />}
      />
    </ThemeProvider>
  );
}
