import type { Scenarios } from './scenario';

export const WALLPAPER_SCENARIOS: Scenarios = {};
