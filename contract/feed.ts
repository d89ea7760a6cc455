import * as v from 'valibot';

const FIXTURE_STATUSES = ['scheduled', 'live', 'finished', 'postponed'] as const;
export const BROADCAST_KINDS = ['tv', 'streaming'] as const;

// The forms of ISO 8601 with an offset that every JavaScript engine parses.
const TIMESTAMP_PATTERN =
  /^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-][01]\d:[0-5]\d)$/;

function isTimestamp(text: string): boolean {
  // `Date` moves 30 February into March.
  return (
    TIMESTAMP_PATTERN.test(text) &&
    new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10))
  );
}

export const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty('Expected text but it is empty'));

const scoreSchema = v.nullish(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(99)), null);

const teamSchema = v.object({
  id: textSchema,
  name: textSchema,
  arabicName: v.optional(textSchema),
  // A path on the server. Anything else counts as no logo, so the app contacts no other host.
  logoUrl: v.fallback(v.nullable(v.pipe(v.string(), v.startsWith('/logos/'))), null),
});

export const fixtureSchema = v.object({
  id: textSchema,
  round: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(99)),
  kickoff: v.pipe(
    v.string(),
    v.trim(),
    v.check(
      isTimestamp,
      ({ received }) => `Expected a time like "2027-01-21T19:30:00+03:00" but received ${received}`,
    ),
  ),
  homeTeam: teamSchema,
  awayTeam: teamSchema,
  status: v.picklist(FIXTURE_STATUSES),
  homeScore: scoreSchema,
  awayScore: scoreSchema,
});

export const broadcasterSchema = v.object({
  kind: v.picklist(BROADCAST_KINDS),
  name: textSchema,
  arabicName: v.optional(textSchema),
  /** Codes from `territories.json`. The app shows any other text as it is. */
  territories: v.array(textSchema),
  satellite: v.nullish(textSchema, null),
  arabicSatellite: v.optional(textSchema),
  frequency: v.nullish(textSchema, null),
  note: v.nullish(textSchema, null),
  arabicNote: v.optional(textSchema),
});

export const broadcastSchema = v.object({ fixtureId: textSchema, ...broadcasterSchema.entries });

export type Team = v.InferOutput<typeof teamSchema>;
export type Fixture = v.InferOutput<typeof fixtureSchema>;
export type Broadcaster = v.InferOutput<typeof broadcasterSchema>;
export type Broadcast = v.InferOutput<typeof broadcastSchema>;
