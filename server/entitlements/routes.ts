import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import {
  ENTITLEMENTS_PATH,
  MAX_PURCHASE_TOKEN_LENGTH,
  receiptSchema,
} from '../../contract/entitlements';
import { sendError } from '../errors';
import { type AppStoreOptions, createAppStoreVerifier } from './app-store';
import { createGooglePlayVerifier, type GooglePlayOptions } from './google-play';
import { InvalidReceiptError } from './store-verifier';

export interface EntitlementOptions {
  /** Null: the server has no credentials for this store, and answers 503 for its receipts. */
  appStore: AppStoreOptions | null;
  googlePlay: GooglePlayOptions | null;
  storeTimeoutMs: number;
}

const BODY_LIMIT_BYTES = MAX_PURCHASE_TOKEN_LENGTH + 1000;
// Per address. Mobile carriers put many phones behind one address.
const RATE_LIMIT = { max: 60, timeWindow: '1 minute' };

/** Apple's client has no timeout of its own. */
function applyTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new DOMException(`No response within ${timeoutMs} ms`, 'TimeoutError')),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}

/** Names the invalid fields without quoting their values. */
function describeIssues(issues: v.BaseIssue<unknown>[]): string {
  const fieldNames = new Set(issues.map((issue) => v.getDotPath(issue) ?? 'body'));
  return `Missing or invalid: ${[...fieldNames].join(', ')}`;
}

/** The Fastify plugin of `POST /v1/entitlements`. It stores nothing. */
export async function registerEntitlementRoutes(
  server: FastifyInstance,
  { appStore, googlePlay, storeTimeoutMs }: EntitlementOptions,
): Promise<void> {
  const verifiers = {
    'app-store': appStore && createAppStoreVerifier(appStore),
    'google-play': googlePlay && createGooglePlayVerifier(googlePlay),
  };
  await server.register(fastifyRateLimit, RATE_LIMIT);

  server.post(ENTITLEMENTS_PATH, { bodyLimit: BODY_LIMIT_BYTES }, async (request, reply) => {
    const receipt = v.safeParse(receiptSchema, request.body);
    if (!receipt.success) {
      return sendError(reply, 400, describeIssues(receipt.issues));
    }
    const { store } = receipt.output;
    const verifyReceipt = verifiers[store];
    if (verifyReceipt === null) {
      request.log.error({ store }, 'The store has no credentials');
      return sendError(reply, 503, `The server has no credentials for store ${store}`);
    }
    try {
      const verification = verifyReceipt(receipt.output, new Date());
      const entitlement = await applyTimeout(verification, storeTimeoutMs);
      reply.header('cache-control', 'no-store');
      return entitlement;
    } catch (error) {
      if (error instanceof InvalidReceiptError) {
        return sendError(reply, 422, error.message);
      }
      const hasStatusCode = v.is(v.object({ httpStatusCode: v.number() }), error);
      const storeStatusCode = hasStatusCode ? error.httpStatusCode : undefined;
      request.log.error({ err: error, store, storeStatusCode }, 'The store gave no answer');
      return sendError(reply, 503, `No answer from store ${store}`);
    }
  });
}
