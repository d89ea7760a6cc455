import type { Scenarios } from './scenario';

export const QIBLA_SCENARIOS: Scenarios = {};
