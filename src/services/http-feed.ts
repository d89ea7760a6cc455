import { FetchError, ofetch } from 'ofetch';
import * as v from 'valibot';

import { broadcasterSchema, broadcastSchema, fixtureSchema } from '../../contract/feed';
import type { FeedFailure, FeedResult, FeedService } from './feed';
import type { Logger } from './logger';
import { runWithTimeout } from './run-with-timeout';

// Includes the retry and the body.
const TIMEOUT_MS = 8000;
const REQUEST_OPTIONS = { credentials: 'omit', retry: 1, retryDelay: 300 } as const;
const PNG_SIGNATURE = '\x89PNG';

function classifyError(error: unknown): FeedFailure {
  if (!(error instanceof FetchError)) {
    return 'unavailable';
  }
  if (error.response === undefined) {
    return 'offline';
  }
  return error.response.status === 404 ? 'notFound' : 'unavailable';
}

/** Skips each invalid record. Throws if `body` is no array, or has only invalid records. */
function parseRecords<Entry>(
  schema: v.GenericSchema<unknown, Entry>,
  body: unknown,
  logger: Logger,
): Entry[] {
  const inputs = v.parse(v.array(v.unknown(), 'The body must be a JSON array'), body);
  const records = inputs.flatMap((input, index) => {
    const result = v.safeParse(schema, input);
    if (!result.success) {
      logger.logError(`Skipped the feed record at index ${index}`, v.summarize(result.issues));
      return [];
    }
    return [result.output];
  });
  if (records.length === 0 && inputs.length > 0) {
    throw new Error(`All ${inputs.length} records are invalid`);
  }
  return records;
}

function convertToPngDataUri(body: ArrayBuffer): string {
  const binaryText = Array.from(new Uint8Array(body), (byte) => String.fromCharCode(byte)).join('');
  if (!binaryText.startsWith(PNG_SIGNATURE)) {
    throw new Error('The body must be a PNG image');
  }
  return `data:image/png;base64,${btoa(binaryText)}`;
}

/** Also downloads the logos, because the phones' image loaders send cookies and evict their caches. */
export function createHttpFeed(serverUrl: string, logger: Logger): FeedService {
  const options = { ...REQUEST_OPTIONS, baseURL: serverUrl };

  async function fetchResult<Value>(
    path: string,
    fetchValue: (signal: AbortSignal) => Promise<Value>,
  ): Promise<FeedResult<Value>> {
    try {
      return { status: 'loaded', value: await runWithTimeout(TIMEOUT_MS, fetchValue) };
    } catch (error) {
      const status = classifyError(error);
      if (status === 'unavailable') {
        logger.logError(`GET ${path} failed`, error);
      }
      return { status };
    }
  }

  function fetchRecords<Entry>(
    path: string,
    query: Record<string, string>,
    schema: v.GenericSchema<unknown, Entry>,
  ): Promise<FeedResult<Entry[]>> {
    return fetchResult(path, async (signal) => {
      const body: unknown = await ofetch(path, { ...options, query, signal, responseType: 'json' });
      return parseRecords(schema, body, logger);
    });
  }

  return {
    fetchFixtures: (season) => fetchRecords('/v1/fixtures', { season }, fixtureSchema),
    fetchBroadcasters: (season) => fetchRecords('/v1/broadcasters', { season }, broadcasterSchema),
    fetchBroadcasts: (fixtureId) => fetchRecords('/v1/broadcasts', { fixtureId }, broadcastSchema),
    fetchLogo: (logoUrl) =>
      fetchResult(logoUrl, (signal) =>
        ofetch(logoUrl, { ...options, signal, responseType: 'arrayBuffer' }).then(
          convertToPngDataUri,
        ),
      ),
  };
}
