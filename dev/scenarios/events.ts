import type { Scenarios } from './scenario';

export const EVENT_SCENARIOS: Scenarios = {};
