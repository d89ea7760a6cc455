import { useLingui } from '@lingui/react/macro';
import { useMemo } from 'react';

import { useToday } from '../../components';
import { composeWallpaper } from '../../components/wallpaper';
import type { Wallpaper } from '../../domain/wallpaper';
import { useFormatter } from '../../i18n';
import { useServices } from '../../services';
import {
  useExpansionContext,
  useOrganizer,
  usePhoneTimeZone,
  useSavedLocation,
  useSetting,
  useWallpaperConfig,
} from '../../storage';

/** Returns today's wallpaper with the chosen background, also if that needs Premium. */
export function useStudioWallpaper(): Wallpaper {
  const { i18n } = useLingui();
  const { lockScreen } = useServices();
  const today = useToday(usePhoneTimeZone());
  const config = useWallpaperConfig();
  const formatter = useFormatter();
  const location = useSavedLocation();
  const prayerSettings = useSetting('prayer');
  const expansionContext = useExpansionContext();
  const { events, tasks } = useOrganizer();
  return useMemo(
    () =>
      composeWallpaper(today, {
        config,
        pixelSize: lockScreen.getPixelSize(),
        i18n,
        formatter,
        location,
        prayerSettings,
        expansionContext,
        events,
        tasks,
      }),
    [
      today,
      config,
      lockScreen,
      i18n,
      formatter,
      location,
      prayerSettings,
      expansionContext,
      events,
      tasks,
    ],
  );
}
