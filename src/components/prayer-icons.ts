import { CloudMoonIcon } from 'phosphor-react-native/src/icons/CloudMoon';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { SunDimIcon } from 'phosphor-react-native/src/icons/SunDim';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';

import type { PrayerTimeName } from '../domain/prayer';
import type { IconGlyph } from '../ui';

export const PRAYER_ICONS: Record<PrayerTimeName, IconGlyph> = {
  fajr: CloudMoonIcon,
  sunrise: SunHorizonIcon,
  dhuhr: SunIcon,
  asr: SunDimIcon,
  maghrib: CloudSunIcon,
  isha: MoonStarsIcon,
};
