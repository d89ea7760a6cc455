import type { Scenarios } from './scenario';

export const ALERT_SCENARIOS: Scenarios = {};
