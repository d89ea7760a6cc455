import { ALERT_SCENARIOS } from './alerts';
import { BACKUP_SCENARIOS } from './backup';
import { CALENDAR_SCENARIOS } from './calendar';
import { ERROR_SCENARIOS } from './errors';
import { EVENT_SCENARIOS } from './events';
import { FOOTBALL_SCENARIOS } from './football';
import { HOME_SCENARIOS } from './home';
import { MOON_SCENARIOS } from './moon';
import { ONBOARDING_SCENARIOS } from './onboarding';
import { PREMIUM_SCENARIOS } from './premium';
import { QIBLA_SCENARIOS } from './qibla';
import { QURAN_SCENARIOS } from './quran';
import type { Scenarios } from './scenario';
import { SETTINGS_SCENARIOS } from './settings';
import { TASK_SCENARIOS } from './tasks';
import { TOOLS_SCENARIOS } from './tools';
import { USER_SCENARIOS } from './users';
import { WALLPAPER_SCENARIOS } from './wallpaper';

export const SCENARIOS: Scenarios = {
  ...ERROR_SCENARIOS,
  ...HOME_SCENARIOS,
  ...ONBOARDING_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...ALERT_SCENARIOS,
  ...EVENT_SCENARIOS,
  ...CALENDAR_SCENARIOS,
  ...QIBLA_SCENARIOS,
  ...MOON_SCENARIOS,
  ...QURAN_SCENARIOS,
  ...FOOTBALL_SCENARIOS,
  ...PREMIUM_SCENARIOS,
  ...WALLPAPER_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...TASK_SCENARIOS,
  ...TOOLS_SCENARIOS,
  ...USER_SCENARIOS,
};
