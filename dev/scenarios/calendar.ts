import type { Scenarios } from './scenario';

export const CALENDAR_SCENARIOS: Scenarios = {};
