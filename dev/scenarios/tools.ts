import type { Scenarios } from './scenario';

export const TOOLS_SCENARIOS: Scenarios = { 'tools-grid': { path: '/tools' } };
