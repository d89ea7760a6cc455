import type { Scenarios } from './scenario';

export const MOON_SCENARIOS: Scenarios = {};
