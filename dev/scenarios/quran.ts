import type { Scenarios } from './scenario';

export const QURAN_SCENARIOS: Scenarios = {};
