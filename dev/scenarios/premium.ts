import type { Scenarios } from './scenario';

export const PREMIUM_SCENARIOS: Scenarios = {};
