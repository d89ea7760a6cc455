import { isIP } from 'node:net';

import * as v from 'valibot';

export type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['error', 'warn', 'info', 'debug', 'silent'] as const;
const MAX_PORT = 65_535;

export type LogLevel = (typeof LOG_LEVELS)[number];

interface ServerConfig {
  host: string;
  port: number;
  logLevel: LogLevel;
  dataDirectory: string;
  trustProxy: string | undefined;
}

const textSchema = v.pipe(v.string(), v.nonEmpty('must not be empty'));

const environmentSchema = v.object({
  HOST: v.optional(textSchema, '127.0.0.1'),
  PORT: v.optional(
    v.pipe(
      v.string(),
      v.check(
        (text) => /^\d+$/.test(text) && Number(text) <= MAX_PORT,
        ({ received }) => `must be an integer between 0 and ${MAX_PORT}, received ${received}`,
      ),
      v.toNumber(),
    ),
    '3000',
  ),
  LOG_LEVEL: v.optional(
    v.picklist(LOG_LEVELS, ({ expected, received }) => `must be ${expected}, received ${received}`),
    'info',
  ),
  DATA_DIRECTORY: v.optional(textSchema, 'server/data'),
  TRUST_PROXY: v.optional(
    v.pipe(
      v.string(),
      v.check(
        (text) => text.split(',').every((range) => isIP(range.trim().replace(/\/\d+$/, '')) !== 0),
        ({ received }) => `must be IP addresses or CIDR ranges with commas, received ${received}`,
      ),
    ),
  ),
});

/** Throws an error with one line per invalid variable. */
export function parseEnvironment<Output>(
  schema: v.GenericSchema<unknown, Output>,
  environment: Environment,
): Output {
  const result = v.safeParse(schema, environment);
  if (!result.success) {
    throw new Error(
      result.issues
        .map((issue) => `${v.getDotPath(issue) ?? 'Environment'}: ${issue.message}`)
        .join('\n'),
    );
  }
  return result.output;
}

export function parseServerConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    dataDirectory: variables.DATA_DIRECTORY,
    trustProxy: variables.TRUST_PROXY,
  };
}
