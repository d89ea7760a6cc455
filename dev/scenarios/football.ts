import type { Scenarios } from './scenario';

export const FOOTBALL_SCENARIOS: Scenarios = {};
