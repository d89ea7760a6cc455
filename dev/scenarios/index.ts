import { ERROR_SCENARIOS } from './errors';
import { HOME_SCENARIOS } from './home';
import { ONBOARDING_SCENARIOS } from './onboarding';
import type { Scenarios } from './scenario';
import { SETTINGS_SCENARIOS } from './settings';

export const SCENARIOS: Scenarios = {
  ...ERROR_SCENARIOS,
  ...HOME_SCENARIOS,
  ...ONBOARDING_SCENARIOS,
  ...SETTINGS_SCENARIOS,
};
