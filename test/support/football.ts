export const HILAL = {
  id: 'al-hilal',
  name: 'Al-Hilal',
  arabicName: 'الهلال',
  logoUrl: '/logos/al-hilal.png',
};
export const NASSR = { id: 'al-nassr', name: 'Al-Nassr', arabicName: 'النصر', logoUrl: null };
export const NEOM = { id: 'neom', name: 'Neom', logoUrl: null };

export const LIVE = { status: 'live', homeScore: 1, awayScore: 0 };
export const FINISHED = { status: 'finished', homeScore: 2, awayScore: 1 };

/** By default Al-Hilal against Al-Nassr, at 20:30 Saudi time on the scenarios' default day. */
export function buildFixture(fields = {}) {
  return {
    id: 'derby',
    round: 17,
    kickoff: '2027-01-18T20:30:00+03:00',
    homeTeam: HILAL,
    awayTeam: NASSR,
    status: 'scheduled',
    homeScore: null,
    awayScore: null,
    ...fields,
  };
}

export function buildBroadcaster(fields = {}) {
  return {
    kind: 'tv',
    name: 'Channel One',
    territories: ['MENA'],
    satellite: null,
    frequency: null,
    note: null,
    ...fields,
  };
}

/** Returns a scenario that opens Football with `feedFields` set on the fake feed. */
export function buildFeedScenario(feedFields = {}, scenario = {}) {
  return {
    path: '/football',
    configureServices: ({ feed }) =>
      Object.assign(feed, { fixtures: [buildFixture()] }, feedFields),
    ...scenario,
  };
}
